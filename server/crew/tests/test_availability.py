import pytest

from sync.signals import submission_received

URL = "/api/v1/profile/availability"


def test_availability_takes_effect_without_review(seafarer_client):
    seafarer_client.put(URL, {"availableFrom": "2040-03-01"})

    profile = seafarer_client.get("/api/v1/profile").json()

    assert (profile["availableFrom"], profile["pendingChanges"]) == ("2040-03-01", None)


def test_date_that_passed_before_delivery_is_accepted(seafarer_client):
    assert seafarer_client.put(URL, {"availableFrom": "2020-02-29"}).json()["availableFrom"] == "2020-02-29"


def test_null_clears_the_availability(seafarer_client):
    seafarer_client.put(URL, {"availableFrom": "2040-03-01"})

    assert seafarer_client.put(URL, {"availableFrom": None}).json()["availableFrom"] is None


@pytest.mark.parametrize("body", [{}, {"availableFrom": "2027-02-29"}, {"availableFrom": "2027-03-01T00:00:00Z"}])
def test_value_that_is_not_a_calendar_date_is_refused(seafarer_client, body):
    assert list(seafarer_client.put(URL, body).json()["fields"]) == ["availableFrom"]


def test_same_date_is_announced_once(seafarer_client):
    event_types = []

    def record_event(event_type, **kwargs):
        event_types.append(event_type)

    submission_received.connect(record_event)

    seafarer_client.put(URL, {"availableFrom": "2040-03-01"})
    seafarer_client.put(URL, {"availableFrom": "2040-03-01"})

    assert event_types == ["availability.changed"]
