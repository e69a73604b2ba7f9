"""PUT, GET and DELETE of a record under the company's own id."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any

from django.db import IntegrityError, transaction
from django.db.models import Model, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.services import lock_user
from company.services import get_company
from core.errors import ConflictError
from core.serializers import validate_input
from documents.models import Document
from documents.preparation import prepare_files
from documents.staff_services import save_company_document
from integration.access import IntegrationSchema, IntegrationView
from integration.models import IntegrationKey
from integration.records import rename_error_fields
from integration.serializers.base import ExternalIdSerializer, get_json_path
from integration.serializers.company import CompanySerializer
from integration.serializers.documents import CompanyDocumentSerializer, DocumentSerializer


class RecordSchema(IntegrationSchema):
    def get_response_serializers(self) -> Any:
        serializer = super().get_response_serializers()
        return {200: serializer, 201: serializer} if self.method == "PUT" else serializer


@contextmanager
def open_write_transaction(key: IntegrationKey) -> Iterator[None]:
    """A record that does not exist yet has no row to lock, so the key's row serialises a client's writes."""
    try:
        with transaction.atomic():
            IntegrationKey.objects.select_for_update().get(pk=key.pk)
            yield
    except IntegrityError as error:
        raise ConflictError("A concurrent write conflicts with this one. Retry.", code="concurrent_write") from error


class RecordView(IntegrationView):
    schema = RecordSchema()
    serializer_class: Any = None

    def get_model(self) -> Any:
        return self.serializer_class.Meta.model

    def get_external_id(self) -> str:
        return str(validate_input(ExternalIdSerializer, self.kwargs)["external_id"])

    def get_matching_records(self) -> QuerySet:
        records: QuerySet = self.get_model().objects.filter(external_id=self.get_external_id())
        return records

    def apply_put(self, write: Callable[[Any], Model]) -> Response:
        """Call write with the locked record, or None, and audit a change. Call it in open_write_transaction."""
        stored_record = self.get_matching_records().select_for_update(no_key=True).first()
        stored_data = stored_record and self.serializer_class(stored_record).data
        record = write(stored_record)
        data = self.serializer_class(record).data
        if data != stored_data:
            self.record_action("update" if stored_record else "create", record=record)
        return Response(data, status=status.HTTP_200_OK if stored_record else status.HTTP_201_CREATED)

    def get(self, request: Request, **kwargs: str) -> Response:
        """Read the record."""
        return Response(self.serializer_class(self.get_matching_records().get()).data)

    def put(self, request: Request, **kwargs: str) -> Response:
        """Create (201) or replace (200) the record. Sending the stored values again changes nothing."""
        serializer = self.serializer_class(data=request.data)
        serializer.is_valid(raise_exception=True)

        def write_record(stored_record: Any) -> Any:
            serializer.instance = stored_record or self.get_model()(external_id=self.get_external_id())
            return serializer.save()

        with open_write_transaction(self.key):
            return self.apply_put(write_record)

    def delete(self, request: Request, **kwargs: str) -> Response:
        """Delete the record with everything that belongs to it, including what crew entered."""
        with open_write_transaction(self.key):
            record = self.get_matching_records().select_for_update().get()
            self.record_action("delete", record=record)
            record.delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class DocumentView(RecordView):
    parser_classes = [*RecordView.parser_classes, MultiPartParser]
    serializer_class = DocumentSerializer

    def get_model(self) -> Any:
        return Document

    @extend_schema(request=CompanyDocumentSerializer)
    def put(self, request: Request, **kwargs: str) -> Response:
        """Create (201) or replace (200) a verified document. Sending the stored values again changes nothing."""
        values = validate_input(CompanyDocumentSerializer, request.data)
        files = prepare_files(values["files"]) if values.get("files") else None

        def write_document(stored_document: Document | None) -> Document:
            with rename_error_fields(lambda name: get_json_path(CompanyDocumentSerializer(), name)):
                return save_company_document(
                    external_id=self.get_external_id(), user=values["user"], values=values, files=files
                )

        with open_write_transaction(self.key):
            # Document writes lock the user before the document.
            lock_user(values["user"].id)
            return self.apply_put(write_document)


class CompanyView(IntegrationView):
    serializer_class = CompanySerializer

    def get(self, request: Request) -> Response:
        """Read the company's contacts."""
        return Response(CompanySerializer(get_company()).data)

    def put(self, request: Request) -> Response:
        """Replace the company's contacts."""
        serializer = CompanySerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        with open_write_transaction(self.key):
            company = serializer.instance = get_company()
            stored_data = CompanySerializer(company).data
            serializer.save()
            if serializer.data != stored_data:
                self.record_action("update", record=company)
        return Response(serializer.data)
