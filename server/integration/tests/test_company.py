from audit.models import AuditEntry
from integration.tests.support import BASE_PATH, dump_database, get_field_codes

PATH = f"{BASE_PATH}/company"
CONTACTS = {"crewingPhone": "+62 21 555 0100", "complaintProcedure": "Write to the crewing manager."}


def test_company_is_empty_until_it_is_sent(office_client):
    assert office_client.get(PATH).json()["crewingPhone"] == ""


def test_contacts_reach_the_app(office_client, seafarer_client):
    office_client.put(PATH, CONTACTS)

    assert seafarer_client.get("/api/v1/company").json().items() >= CONTACTS.items()


def test_repeated_put_changes_no_row(office_client):
    office_client.put(PATH, CONTACTS)
    rows = dump_database()

    assert office_client.put(PATH, CONTACTS).status_code == 200
    assert dump_database() == rows


def test_invalid_email_is_refused(office_client):
    assert get_field_codes(office_client.put(PATH, {"crewingEmail": "crewing"})) == {"crewingEmail": "invalid"}


def test_change_is_audited_and_its_repetition_is_not(office_client):
    for _ in range(2):
        office_client.put(f"{BASE_PATH}/company", {"crewingPhone": "+62 21 555 0100"})

    assert list(AuditEntry.objects.values_list("actor", "action")) == [("key:crewing", "update")]
