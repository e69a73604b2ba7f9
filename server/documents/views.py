from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from accounts.flags import Flag
from core.parsers import ApiJsonParser
from core.serializers import validate_input
from documents import services
from documents.preparation import JPEG_MIME, PDF_MIME, prepare_files
from documents.serializers import DocumentConfirmationSerializer, DocumentCreationSerializer, DocumentSerializer
from documents.storage import build_file_response
from documents.uploads import read_upload
from sync.idempotency import KEY_PARAMETER, find_recorded_response, idempotent, run_write_once


class DocumentsView(CrewView):
    required_flag = Flag.DOCUMENTS


class DocumentListView(DocumentsView):
    parser_classes = [MultiPartParser, ApiJsonParser]

    @extend_schema(responses=DocumentSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The user's documents, newest first, archived ones included."""
        return Response(DocumentSerializer(services.list_documents(user=self.user), many=True).data)

    @extend_schema(parameters=[KEY_PARAMETER], request=DocumentCreationSerializer, responses={201: DocumentSerializer})
    def post(self, request: Request) -> Response:
        """Add a document and start extraction.

        Refusal codes: no_files, too_many_files, pdf_not_alone, file_empty, file_too_large, image_too_large,
        unsupported_file_type, file_damaged, pdf_password_protected, document_limit_reached,
        replaced_document_not_found, replaced_type_mismatch, upload_not_found, upload_incomplete.
        """
        if recorded_response := find_recorded_response(self):
            return recorded_response
        values = validate_input(DocumentCreationSerializer, request.data)
        files = values.pop("files", [])
        if values.get("upload_id"):
            files = [read_upload(user=self.user, upload_id=values["upload_id"])]
        prepared_files = prepare_files(files)
        document_type = values.pop("type")

        def write_document() -> Response:
            document = services.create_document(
                user=self.user, document_type=document_type, files=prepared_files, **values
            )
            return Response(DocumentSerializer(document).data, status=status.HTTP_201_CREATED)

        return run_write_once(self, write_document)


class DocumentDetailView(DocumentsView):
    @extend_schema(responses=DocumentSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """One document. Its status leaves extracting within 60 seconds of the upload."""
        return Response(DocumentSerializer(services.get_document(user=self.user, document_id=id)).data)

    @extend_schema(responses={204: None})
    @idempotent
    def delete(self, request: Request, id: UUID) -> Response:
        """Delete a document that is not verified, with its files."""
        services.delete_own_document(user=self.user, document_id=id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DocumentConfirmView(DocumentsView):
    @extend_schema(request=DocumentConfirmationSerializer, responses=DocumentSerializer)
    @idempotent
    def post(self, request: Request, id: UUID) -> Response:
        """Send the reviewed values to the office.

        Field codes: issue_date_in_future on issueDate; expiry_required, expiry_conflict and expiry_not_after_issue
        on expiryDate.
        """
        values = validate_input(DocumentConfirmationSerializer, request.data)
        document = services.confirm_document(user=self.user, document_id=id, values=values)
        return Response(DocumentSerializer(document).data)


class DocumentArchiveView(DocumentsView):
    @extend_schema(request=None, responses=DocumentSerializer)
    @idempotent
    def post(self, request: Request, id: UUID) -> Response:
        """Archive a verified document."""
        return Response(DocumentSerializer(services.archive_own_document(user=self.user, document_id=id)).data)


class DocumentFileView(DocumentsView):
    @extend_schema(
        parameters=[
            OpenApiParameter("Range", location="header", description="bytes=FIRST-LAST, or bytes=FIRST- for the rest."),
            OpenApiParameter("If-Range", location="header", description="The file key, in double quotes."),
        ],
        responses={(code, mime): OpenApiTypes.BINARY for code in (200, 206) for mime in (JPEG_MIME, PDF_MIME)},
    )
    def get(self, request: Request, id: UUID, index: int) -> HttpResponse:
        """One stored file of a document, by its index in fileKeys.

        With Range the reply is 206 with Content-Range, or the whole file if If-Range is not its current key.
        Refusal code: range_not_satisfiable.
        """
        document = self.user.documents.get(pk=id)
        return build_file_response(document=document, index=index, request_headers=request.headers)
