from uuid import uuid4

from django.db import transaction

from accounts.sessions import create_session
from accounts.sign_in import issue_sign_in_code
from assignments.tests import factories as assignment_factories
from audit.services import record_audit_entry
from crew.services import submit_profile_change
from crew.tests.factories import SeaServiceFactory
from crew_forms.services import submit_form
from crew_forms.tests.factories import FormAssignmentFactory, build_data_url, build_signature_png
from documents.storage import save_with_files
from documents.tests.factories import DocumentFactory
from documents.tests.files import build_jpeg, prepare_contents
from documents.uploads import append_chunk, create_upload
from notices.services import mark_notice_read
from notices.tests.factories import NoticeFactory
from payroll.tests.factories import FinanceItemFactory, PayslipFactory
from vacancies.tests.factories import VacancyApplicationFactory


def create_document_with_files(user, **values):
    files = prepare_contents(build_jpeg(), build_jpeg((80, 120)))
    document = DocumentFactory.build(user=user, **values)
    with transaction.atomic():
        save_with_files(document=document, files=files)
    return document


def create_signed_form(user, text="Aspirin"):
    answers = {"takes_medication": True, "medication": text, "signature": build_data_url(build_signature_png())}
    return submit_form(user=user, form_id=FormAssignmentFactory(user=user).id, answers=answers)


def create_user_records(user, text="Sample text"):
    """Give the user a record in every area, and three files. text goes into free-text fields."""
    user.profile.full_name = text
    user.profile.save()
    document = create_document_with_files(user, title=text, note=text, number=text)
    create_signed_form(user, text)
    submit_profile_change(user=user, edits={"address": text, "correction_note": text})
    assignment = assignment_factories.AssignmentFactory(user=user, vessel_name=text)
    assignment.readiness_items.create(label=text, document=document)
    assignment_factories.JoiningStepFactory(assignment=assignment, name=text)
    assignment_factories.AssignmentUpdateFactory(assignment=assignment, text=text)
    assignment_factories.TravelLegFactory(assignment=assignment, from_name=text)
    assignment_factories.HealthRecordFactory(user=user, title=text)
    SeaServiceFactory(user=user, vessel_name=text)
    PayslipFactory(user=user, vessel_name=text)
    FinanceItemFactory(user=user, beneficiary=text)
    VacancyApplicationFactory(user=user)
    mark_notice_read(user=user, notice_id=NoticeFactory().id)
    upload = create_upload(user=user, length=10, idempotency_key=None)
    append_chunk(user=user, upload_id=upload.id, offset=0, content=b"%PDF-")
    create_session(user=user)
    issue_sign_in_code(email=user.email)
    user.idempotency_records.create(key=uuid4(), body={"note": text})
    record_audit_entry(actor="staff:office", action="read_file", record=document, user=user)
