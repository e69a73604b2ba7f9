from uuid import uuid4

import pytest

from accounts.tests.factories import UserFactory
from crew.models import CrewProfile, ProfileChange
from crew.tests.factories import ProfileChangeFactory
from sync.signals import submission_received
from tests.clients import create_client, run_concurrently

pytestmark = pytest.mark.django_db

URL = "/api/v1/profile"


@pytest.fixture(autouse=True)
def _fill_profile(seafarer):
    CrewProfile.objects.filter(user=seafarer).update(
        phone="+62 811 1111 111", address="Jl. Melati 4", next_of_kin_name="Sari", next_of_kin_relation="Wife"
    )


def test_new_user_has_an_empty_profile():
    profile = create_client(UserFactory(is_pending=True)).get(URL).json()

    assert (profile["fullName"], profile["pendingChanges"], profile["rejection"]) == ("", None, None)


def test_edit_is_pending_beside_the_current_value(seafarer_client):
    profile = seafarer_client.patch(URL, {"address": "Jl. Mawar 9"}).json()

    assert (profile["address"], profile["pendingChanges"]) == ("Jl. Melati 4", {"address": "Jl. Mawar 9"})


def test_edits_are_merged_into_one_change(seafarer_client):
    seafarer_client.patch(URL, {"address": "Jl. Mawar 9"})

    profile = seafarer_client.patch(URL, {"correctionNote": "My rank is wrong"}).json()

    assert profile["pendingChanges"] == {"address": "Jl. Mawar 9", "correctionNote": "My rank is wrong"}
    assert profile["revision"] == 2


def test_partial_next_of_kin_keeps_the_other_values(seafarer_client):
    seafarer_client.patch(URL, {"nextOfKin": {"name": "Sari Dewi"}})

    profile = seafarer_client.patch(URL, {"nextOfKin": {"phone": "0812 000 111"}}).json()

    assert profile["pendingChanges"] == {
        "nextOfKin": {"name": "Sari Dewi", "relation": "Wife", "phone": "0812 000 111"}
    }


def test_edit_back_to_the_current_value_withdraws_that_field(seafarer_client):
    seafarer_client.patch(URL, {"address": "Jl. Mawar 9", "phone": "0812 000 111"})

    profile = seafarer_client.patch(URL, {"address": "Jl. Melati 4"}).json()

    assert profile["pendingChanges"] == {"phone": "0812 000 111"}


def test_withdrawing_the_last_field_withdraws_the_change(seafarer_client):
    seafarer_client.patch(URL, {"correctionNote": "My rank is wrong"})

    profile = seafarer_client.patch(URL, {"correctionNote": ""}).json()

    assert (profile["pendingChanges"], ProfileChange.objects.get().status) == (None, "withdrawn")


def test_repeated_edit_keeps_the_revision(seafarer_client):
    seafarer_client.patch(URL, {"address": "Jl. Mawar 9"})

    assert seafarer_client.patch(URL, {"address": "Jl. Mawar 9"}).json()["revision"] == 1


def test_late_retry_does_not_undo_a_newer_edit(seafarer_client):
    headers = {"Idempotency-Key": str(uuid4())}
    seafarer_client.patch(URL, {"address": "First"}, headers=headers)
    seafarer_client.patch(URL, {"address": "Second"})

    seafarer_client.patch(URL, {"address": "First"}, headers=headers)

    assert seafarer_client.get(URL).json()["pendingChanges"] == {"address": "Second"}


def test_fields_owned_by_staff_cannot_be_edited(seafarer_client):
    profile = seafarer_client.patch(URL, {"rank": "Master", "fullName": "Other"}).json()

    assert (profile["rank"], profile["fullName"], profile["pendingChanges"]) == ("", "", None)


@pytest.mark.parametrize("phone", ["0812-3456-7890", "+62 812 3456 7890", "(+63) 917 123 4567", "+1 (555) 010.2000"])
def test_phone_is_accepted_as_typed(seafarer_client, phone):
    assert seafarer_client.patch(URL, {"phone": phone}).json()["pendingChanges"] == {"phone": phone}


@pytest.mark.parametrize("phone", ["\u202a+62\u00a0812\u20113456\u202c", "＋６２ ８１２-３４５６", "+٦٢ ٨١٢-٣٤٥٦"])
def test_pasted_phone_is_stored_in_ascii(seafarer_client, phone):
    assert seafarer_client.patch(URL, {"phone": phone}).json()["pendingChanges"] == {"phone": "+62 812-3456"}


@pytest.mark.parametrize("phone", ["call me", "1234", "0812+3456789", "1" * 19, "---"])
def test_invalid_phone_is_refused_by_field(seafarer_client, phone):
    response = seafarer_client.patch(URL, {"phone": phone})

    assert response.json()["fields"]["phone"]["code"] == "invalid_phone"


def test_invalid_next_of_kin_phone_is_refused_by_path(seafarer_client):
    response = seafarer_client.patch(URL, {"nextOfKin": {"phone": "---"}})

    assert response.json()["fields"]["nextOfKin.phone"]["code"] == "invalid_phone"


def test_same_phone_in_another_grouping_is_no_change(seafarer_client):
    assert seafarer_client.patch(URL, {"phone": "+62-8111-111-111"}).json()["pendingChanges"] is None


def test_unchanged_phone_in_a_staff_format_does_not_block_an_edit(seafarer_client):
    CrewProfile.objects.update(phone="0811 111 / 0812 222")

    profile = seafarer_client.patch(URL, {"phone": "0811 111 / 0812 222", "address": "New"}).json()

    assert profile["pendingChanges"] == {"address": "New"}


def test_change_of_another_user_is_not_served(seafarer_client):
    ProfileChangeFactory()

    assert seafarer_client.get(URL).json()["pendingChanges"] is None


def test_edit_is_announced_to_the_office(seafarer_client):
    event_types = []

    def record_event(event_type, **kwargs):
        event_types.append(event_type)

    submission_received.connect(record_event)

    seafarer_client.patch(URL, {"address": "New"})

    assert event_types == ["profile_change.submitted"]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_edits_make_one_change(seafarer):
    requests = [(create_client(seafarer), edit) for edit in ({"address": "New"}, {"correctionNote": "Rank"})]

    def send_edit():
        client, edit = requests.pop()
        client.patch(URL, edit)

    run_concurrently(send_edit, 2)

    assert ProfileChange.objects.get().changes == {"address": "New", "correction_note": "Rank"}
