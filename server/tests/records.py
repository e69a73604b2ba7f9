"""Rows for the tests and benchmarks that span every area."""

from datetime import date, timedelta
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image

from assignments.tests.factories import (
    AssignmentFactory,
    AssignmentUpdateFactory,
    HealthRecordFactory,
    JoiningStepFactory,
    ReadinessItemFactory,
    TravelLegFactory,
)
from crew.tests.factories import SeaServiceFactory
from crew_forms.services import save_form_draft
from crew_forms.tests.factories import FormAssignmentFactory, FormTemplateFactory, build_data_url, build_signature_png
from documents.models import Document
from documents.preparation import prepare_files
from documents.storage import save_with_files
from documents.tests.factories import DocumentFactory
from documents.uploads import create_upload
from notices.models import Notice, NoticeReceipt
from notices.tests.factories import NoticeFactory
from payroll.tests.factories import FinanceItemFactory, PayslipFactory, build_line
from vacancies.tests.factories import VacancyApplicationFactory, VacancyFactory

PAYSLIP_LINES = [build_line("300.00")] * 5 + [build_line("100.00", "deduction")] * 3


def build_jpeg_file():
    output = BytesIO()
    Image.new("RGB", (400, 300), "white").save(output, "JPEG")
    return SimpleUploadedFile("page.jpg", output.getvalue())


def create_route_records(user):
    """Create an assignment, for the joining flag, and a record per path parameter in tests.routes; return their ids."""
    document = DocumentFactory(user=user, status=Document.Status.REVIEW_NEEDED)
    save_with_files(document=document, files=prepare_files([build_jpeg_file()]))
    AssignmentFactory(user=user)
    form = FormAssignmentFactory(user=user)
    save_form_draft(user=user, form_id=form.id, answers={"signature": build_data_url(build_signature_png())})
    return {
        "document": document.id,
        "verified_document": DocumentFactory(user=user).id,
        "upload": create_upload(user=user, length=10, idempotency_key=None).id,
        "form": form.id,
        "unsigned_form": FormAssignmentFactory(user=user).id,
        "payslip": PayslipFactory(user=user, lines=PAYSLIP_LINES, net=1200).id,
        "notice": NoticeFactory(audience=Notice.Audience.EVERYONE).id,
        "vacancy": VacancyFactory().id,
    }


def create_usual_rows(user):
    """Add the rows of an experienced seafarer, with the company's notices and vacancies. Each call adds as many."""
    documents = [
        DocumentFactory(
            user=user,
            type=Document.Type.values[index % len(Document.Type)],
            title=f"Certificate {index}",
            issue_date=date(2024, 3, 5),
            file_keys=[f"users/{user.id}/documents/{index:024x}.jpg"],
        )
        for index in range(30)
    ]
    for status in ("completed", "onboard", "confirmed"):
        create_full_assignment(user, status, documents)
    SeaServiceFactory.create_batch(10, user=user)
    HealthRecordFactory.create_batch(8, user=user)
    FormAssignmentFactory.create_batch(8, user=user, template=FormTemplateFactory())
    PayslipFactory.create_batch(12, user=user, lines=PAYSLIP_LINES, net=1200)
    FinanceItemFactory.create_batch(12, user=user)
    notices = [NoticeFactory(published_at=timezone.now() - timedelta(weeks=index)) for index in range(50)]
    NoticeReceipt.objects.bulk_create(NoticeReceipt(user=user, notice=notice) for notice in notices[2:22])
    VacancyApplicationFactory(user=user, vacancy=VacancyFactory.create_batch(20)[0])


def create_full_assignment(user, status, documents):
    assignment = AssignmentFactory(user=user, status=status, hotel_name="Harbour Hotel", port_agent_name="Port Agency")
    ReadinessItemFactory.create_batch(2, assignment=assignment)
    for document in documents[:2]:
        ReadinessItemFactory(assignment=assignment, document=document)
        ReadinessItemFactory(assignment=assignment, document_type=document.type)
    JoiningStepFactory.create_batch(5, assignment=assignment)
    AssignmentUpdateFactory.create_batch(3, assignment=assignment)
    TravelLegFactory.create_batch(2, assignment=assignment)
