"""Stored records, and for each operation of both APIs a request that succeeds against them."""

import re
import uuid
from datetime import date

from django.core import mail

from accounts.sign_in import issue_sign_in_code
from crew.services import set_availability
from crew_forms.models import FormAssignment
from crew_forms.tests.factories import build_data_url, build_signature_png
from documents.tests.factories import DocumentFactory
from documents.uploads import append_chunk, create_upload
from integration.tests.support import (
    BASE_PATH,
    FULL_BODIES,
    build_image_file,
    create_document_with_file,
    put_record,
    submit_document,
    submit_form,
    submit_profile_change,
)
from vacancies.services import apply_to_vacancy
from vacancies.tests.factories import VacancyFactory


def build_request(body=None, headers=None, **path_parameters):
    return {"body": body, "headers": headers or {}, "path_parameters": path_parameters}


def seed_valid_requests(office_client, user):
    """Return the requests by path. A path that is absent needs no input."""
    record_ids = {name: put_record(office_client, name, **body).json()["id"] for name, body in FULL_BODIES.items()}
    apply_to_vacancy(user=user, vacancy_id=VacancyFactory().id)
    set_availability(user=user, available_from=date(2030, 1, 1))
    submitted_form = submit_form(user)
    return seed_app_requests(user, record_ids, submitted_form) | seed_office_requests(user, submitted_form)


def seed_app_requests(user, record_ids, submitted_form):
    issue_sign_in_code(email=user.email)
    code = re.search(r"\d{6}", mail.outbox[-1].body).group()
    image = build_image_file().read()
    open_upload, finished_upload = (
        create_upload(user=user, length=len(image), idempotency_key=uuid.uuid4()) for _ in range(2)
    )
    append_chunk(user=user, upload_id=finished_upload.id, offset=0, content=image)
    readings = {
        "number": {
            **{"value": "X1", "confidence": 0.9, "is_uncertain": False},
            "region": {"page_index": 0, "x": 0.1, "y": 0.1, "width": 0.5, "height": 0.1},
        }
    }
    document = create_document_with_file(user=user, status="review_needed", readings=readings)
    form_body = {
        "answers": {
            **{"takes_medication": True, "medication": "Aspirin", "last_checkup": "2026-01-08", "diet": "Halal"},
            "signature": build_data_url(build_signature_png()),
        },
        **{"signerName": "Ayu", "attested": True, "signedAt": "2026-03-01T08:00:00Z"},
        "revision": FormAssignment.objects.get(pk=record_ids["form-assignments"]).revision,
    }
    requests = {
        "auth/code": build_request({"email": user.email}),
        "auth/verify": build_request({"email": user.email, "code": code}),
        "documents": build_request({"type": "visa", "title": "US visa", "uploadId": str(finished_upload.id)}),
        "documents/{id}": build_request(id=document.id),
        "documents/{id}/archive": build_request(id=record_ids["documents"]),
        "documents/{id}/confirm": build_request(FULL_BODIES["documents"]["extracted"], id=document.id),
        "documents/{id}/files/{index}": build_request(id=document.id, index=0),
        "forms/{id}/draft": build_request(form_body, id=record_ids["form-assignments"]),
        "forms/{id}/submit": build_request(form_body, id=record_ids["form-assignments"]),
        "forms/{id}/signatures/{key}": build_request(id=submitted_form.id, key="signature"),
        "notices/{id}/read": build_request(id=record_ids["notices"]),
        "payslips/{id}": build_request(id=record_ids["payslips"]),
        "payslips/{id}/email": build_request({"language": "id"}, id=record_ids["payslips"]),
        "profile": build_request({"phone": "0812 3456", "address": "Bali", "nextOfKin": {"name": "Sari"}}),
        "profile/availability": build_request({"availableFrom": "2030-03-01"}),
        "uploads": build_request(headers={"Upload-Length": "10"}),
        "uploads/{id}": build_request(b"chunk", {"Upload-Offset": "0"}, id=open_upload.id),
        "vacancies/{id}/apply": build_request(id=record_ids["vacancies"]),
    }
    return {f"/api/v1/{path}": request for path, request in requests.items()}


def seed_office_requests(user, submitted_form):
    document_id = submit_document(user).id
    change_id = submit_profile_change(user)
    reason = {"reason": "Unreadable"}
    requests = {
        **{f"{name}/{{externalId}}": build_request(body, externalId="record-1") for name, body in FULL_BODIES.items()},
        "company": build_request({"crewingName": "Crewing desk", "crewingEmail": "crewing@example.com"}),
        "documents/{id}/archive": build_request(id=document_id),
        "documents/{id}/correct": build_request({"extracted": {"issueDate": "2022-01-01"}}, id=document_id),
        "documents/{id}/files/{index}": build_request(id=document_id, index=0),
        "documents/{id}/reject": build_request(reason, id=document_id),
        "documents/{id}/revoke": build_request(reason, id=DocumentFactory(user=user).id),
        "documents/{id}/verify": build_request(id=document_id),
        "forms/{id}/accept": build_request({"revision": 2}, id=submitted_form.id),
        "forms/{id}/return": build_request({"comment": "Add a date"}, id=submitted_form.id),
        "forms/{id}/signatures/{signatureId}": build_request(
            id=submitted_form.id, signatureId=submitted_form.signatures.get().id
        ),
        "profile-changes/{id}/accept": build_request({"revision": 1}, id=change_id),
        "profile-changes/{id}/reject": build_request(reason, id=change_id),
        "users/{externalId}/end-sessions": build_request(externalId=user.external_id),
    }
    return {f"{BASE_PATH}/{path}": request for path, request in requests.items()}
