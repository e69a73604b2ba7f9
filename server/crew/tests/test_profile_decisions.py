import pytest
from django.core.exceptions import ValidationError

from core.errors import InvalidTransitionError, StaleRevisionError
from crew.services import accept_profile_change, reject_profile_change

URL = "/api/v1/profile"
NEXT_OF_KIN = {"name": "Sari", "relation": "Wife", "phone": "0812 000 111"}
EDITS = {"address": "Jl. Mawar 9", "nextOfKin": NEXT_OF_KIN}


@pytest.fixture
def change_id(seafarer_client):
    return seafarer_client.patch(URL, EDITS).json()["pendingChangeId"]


def test_acceptance_applies_the_change(seafarer_client, change_id):
    accept_profile_change(change_id=change_id, revision=1)

    profile = seafarer_client.get(URL).json()

    assert (profile["address"], profile["nextOfKin"], profile["pendingChanges"]) == ("Jl. Mawar 9", NEXT_OF_KIN, None)


def test_rejection_shows_its_reason_and_values(seafarer_client, change_id):
    reject_profile_change(change_id=change_id, reason="Add the postcode")

    profile = seafarer_client.get(URL).json()

    assert (profile["address"], profile["pendingChanges"]) == ("", None)
    assert (profile["rejection"]["reason"], profile["rejection"]["changes"]) == ("Add the postcode", EDITS)


@pytest.mark.parametrize("address", ["Jl. Mawar 9, 60111", ""])
def test_next_edit_clears_the_rejection(seafarer_client, change_id, address):
    reject_profile_change(change_id=change_id, reason="Add the postcode")

    assert seafarer_client.patch(URL, {"address": address}).json()["rejection"] is None


def test_decision_changes_the_resource_version(seafarer_client, change_id):
    earlier_version = seafarer_client.get("/api/v1/me").json()["resourceVersions"]["profile"]

    reject_profile_change(change_id=change_id, reason="Add the postcode")

    assert seafarer_client.get("/api/v1/me").json()["resourceVersions"]["profile"] != earlier_version


def test_decision_on_an_older_revision_is_refused(seafarer_client, change_id):
    seafarer_client.patch(URL, {"address": "Jl. Mawar 10"})

    with pytest.raises(StaleRevisionError):
        accept_profile_change(change_id=change_id, revision=1)


def test_decided_change_cannot_be_decided_again(change_id):
    accept_profile_change(change_id=change_id)

    with pytest.raises(InvalidTransitionError):
        reject_profile_change(change_id=change_id, reason="Too late")


def test_rejection_requires_a_reason(change_id):
    with pytest.raises(ValidationError, match="reason"):
        reject_profile_change(change_id=change_id, reason=" ")
