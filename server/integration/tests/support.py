"""Request bodies and calls that the integration tests share."""

from io import BytesIO

from django.apps import apps
from django.core.files.base import ContentFile
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from crew_forms.tests.factories import TEMPLATE_FIELDS, FormAssignmentFactory, build_data_url, build_signature_png
from documents.preparation import prepare_files
from documents.storage import save_with_files
from documents.tests.factories import DocumentFactory
from tests.clients import create_client

BASE_PATH = "/integration/v1"
OWNER = {"userExternalId": "crew-1"}

# Only the fields that every company sends.
MINIMAL_BODIES = {
    "users": {
        "email": "ayu@example.com",
        "role": "seafarer",
        "approvalStatus": "approved",
        "fullName": "Ayu Lestari",
        "birthDate": "1992-02-29",
        "nationality": "Indonesian",
        "phone": "+62 812 3456 7890",
        "rank": "Third Officer",
        "nextOfKin": {"name": "Budi", "relation": "Father", "phone": "0812-1111-2222"},
    },
    "sea-service": {
        **OWNER,
        **{
            "vesselName": "MV Arafura",
            "vesselType": "Tanker",
            "rank": "Cadet",
            "signOn": "2024-01-10",
            "signOff": None,
        },
    },
    "documents": {
        **OWNER,
        "type": "passport",
        "extracted": {
            "number": "X1234567",
            "issueDate": "2022-03-01",
            "expiryDate": "2099-03-01",
            "authority": "Imigrasi",
            "holderName": "AYU LESTARI",
        },
    },
    "assignments": {
        **OWNER,
        **{"vesselName": "MV Banda", "rank": "Cadet", "plannedJoin": "2030-05-01", "port": "Busan"},
        "status": "confirmed",
        "readinessItems": [{"label": "Visa", "met": False, "reason": "Not issued"}, {"label": "Kit", "met": True}],
        "joiningSteps": [{"name": "Visa", "state": "in_progress"}, {"name": "Travel", "state": "pending"}],
        "updates": [{"text": "Your flight is booked"}],
    },
    "health-records": {**OWNER, "kind": "medical_exam", "date": "2026-01-08", "result": "Fit", "validUntil": None},
    "form-templates": {
        "title": "Next port",
        "fields": [{"key": "port_name", "type": "text", "required": True, "options": []}],
    },
    "form-assignments": {**OWNER, "templateExternalId": "template-1", "kind": "form", "dueDate": "2030-01-31"},
    "notices": {"title": "Office closed", "body": "The office is closed on Monday."},
    "vacancies": {
        **{"rank": "Bosun", "vesselType": "Tanker", "joinWindow": "May", "requirements": "Two years in rank"},
        "closesAt": "2099-01-01",
    },
    "payslips": {
        **OWNER,
        "period": "2026-11",
        "currency": "USD",
        "lines": [
            {"label": "Basic wage", "amount": "1850.00", "kind": "earning"},
            {"label": "Allotment", "amount": "1200.50", "kind": "deduction"},
        ],
        "net": "649.50",
    },
    "finance-items": {**OWNER, "kind": "allotment", "amount": "1200.50", "currency": "USD", "status": "paid"},
}

TRAVEL_LEG = {
    **{"carrier": "Garuda", "number": "GA 878", "bookingReference": "K7Q2LM", "fromName": "Jakarta", "toName": "Seoul"},
    **{"departureDate": "2030-04-29", "departureTime": "23:15", "departureTimeZone": "Asia/Jakarta"},
    **{"arrivalDate": "2030-04-30", "arrivalTime": "08:30", "arrivalTimeZone": "Asia/Seoul"},
}

OPTIONAL_FIELDS = {
    "users": {"address": "Jalan Melati 4", "isInvited": True, "isPayslipEligible": True, "isFinanceEligible": True},
    "sea-service": {"signOff": "2024-09-30"},
    "documents": {"title": "Passport", "note": "Held at the office", "neverExpires": False},
    "assignments": {
        "vesselType": "Tanker",
        "plannedSignOff": "2031-02-01",
        "readinessItems": [{"label": "Passport", "documentType": "passport"}],
        "joiningSteps": [{"name": "Visa", "state": "done", "note": "Issued", "updatedAt": "2026-03-01T08:00:00Z"}],
        "updates": [{"text": "Visa issued", "postedAt": "2026-03-01T08:00:00Z"}],
        "travelLegs": [TRAVEL_LEG],
        "hotel": {"name": "Harbour Inn", "checkIn": "2030-04-30", "checkOut": "2030-05-01"},
        "portAgent": {"name": "Busan Shipping", "contactName": "Mr Kim", "phone": "+82 51 555 0100"},
    },
    "health-records": {"title": "Annual exam", "isFit": True, "validUntil": "2028-01-08"},
    "form-templates": {"fields": TEMPLATE_FIELDS},
    "form-assignments": {"kind": "declaration"},
    "notices": {"audience": "everyone", "publishedAt": "2026-03-01T08:00:00Z"},
    "vacancies": {"joinWindow": "June"},
    "payslips": {
        **{"publishedAt": "2026-01-01T00:00:00Z", "vesselName": "MV Banda"},
        **{"exchangeRate": "16250.5", "exchangeCurrency": "IDR"},
    },
    "finance-items": {
        **{"beneficiary": "Budi", "exchangeRate": "16250.5", "fee": "5.00", "paidOn": "2026-12-01"},
        **{"receivedAmount": "19427472.75", "receivedCurrency": "IDR"},
    },
}

FULL_BODIES = {collection: body | OPTIONAL_FIELDS[collection] for collection, body in MINIMAL_BODIES.items()}


def put_record(client, collection, external_id="record-1", **overrides):
    return client.put(f"{BASE_PATH}/{collection}/{external_id}", MINIMAL_BODIES[collection] | overrides)


def get_feed_page(client, **query):
    return client.get(f"{BASE_PATH}/events", query).json()


def get_field_codes(response):
    assert response.status_code == 400, response.content
    return {path: error["code"] for path, error in response.json()["fields"].items()}


def dump_database():
    return {model: list(model.objects.order_by("pk").values()) for model in apps.get_models()}


def build_image_file(color="white"):
    output = BytesIO()
    Image.new("RGB", (60, 40), color).save(output, "JPEG")
    return SimpleUploadedFile("page.jpg", output.getvalue())


def create_document_with_file(**values):
    document = DocumentFactory(**values)
    save_with_files(document=document, files=prepare_files([ContentFile(build_image_file().read())]))
    return document


def submit_document(user):
    document = create_document_with_file(user=user, status="review_needed", number="X1", expiry_date=None)
    values = {"number": "X2", "authority": document.authority, "holderName": document.holder_name}
    response = create_client(user).post(f"/api/v1/documents/{document.id}/confirm", values | {"neverExpires": True})
    assert response.status_code == 200
    return document


def submit_form(user, form=None, *, signature_png=None):
    form = form or FormAssignmentFactory(user=user)
    answers = {"takes_medication": False, "signature": build_data_url(signature_png or build_signature_png())}
    assert create_client(user).post(f"/api/v1/forms/{form.id}/submit", {"answers": answers}).status_code == 200
    return form


def submit_profile_change(user, **edits):
    response = create_client(user).patch("/api/v1/profile", edits or {"phone": "+62 811 000 111"})
    return response.json()["pendingChangeId"]
