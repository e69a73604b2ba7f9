import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta
from threading import Event as ThreadEvent

import pytest
from django.db import connection, transaction

from accounts.tests.factories import UserFactory
from audit.models import AuditEntry
from crew.services import set_availability
from crew_forms.tests.factories import build_signature_png
from integration.feed import MAX_PAGE_SIZE, append_event
from integration.tests.support import (
    BASE_PATH,
    dump_database,
    get_feed_page,
    get_field_codes,
    put_record,
    submit_document,
    submit_form,
    submit_profile_change,
)
from tests.clients import get_error, run_concurrently


def create_events(user, count=1):
    for day_count in range(count):
        set_availability(user=user, available_from=date(2030, 1, 1) + timedelta(days=day_count))


def get_events(client, **query):
    return get_feed_page(client, **query)["results"]


def test_empty_feed_has_no_cursor(office_client):
    assert get_feed_page(office_client) == {"results": [], "nextCursor": None, "hasMore": False}


def test_every_kind_of_submission_appears_in_order(office_client, seafarer, seafarer_client):
    submit_document(seafarer)
    submit_form(seafarer)
    submit_profile_change(seafarer)
    seafarer_client.post(f"/api/v1/vacancies/{put_record(office_client, 'vacancies').json()['id']}/apply")
    create_events(seafarer)

    assert [(event["sequence"], event["type"], event["userExternalId"]) for event in get_events(office_client)] == [
        (1, "document.submitted", "crew-1"),
        (2, "form.submitted", "crew-1"),
        (3, "profile_change.submitted", "crew-1"),
        (4, "vacancy.applied", "crew-1"),
        (5, "availability.changed", "crew-1"),
    ]


def test_document_event_names_the_changed_values(office_client, seafarer):
    submit_document(seafarer)

    assert get_events(office_client)[0]["data"]["changedFields"] == ["number", "neverExpires"]


def test_document_event_links_to_its_file(office_client, seafarer, seafarer_client):
    document = submit_document(seafarer)

    response = office_client.get(get_events(office_client)[0]["data"]["fileUrls"][0])

    assert response.content == seafarer_client.get(f"/api/v1/documents/{document.id}/files/0").content


def test_application_event_names_the_vacancy(office_client, seafarer_client):
    vacancy = put_record(office_client, "vacancies").json()

    seafarer_client.post(f"/api/v1/vacancies/{vacancy['id']}/apply")

    assert get_events(office_client)[0]["data"]["vacancy"] == vacancy


def test_event_keeps_the_values_as_they_were_submitted(office_client, seafarer):
    submit_profile_change(seafarer, address="First")
    submit_profile_change(seafarer, address="Second")

    changes = [(event["data"]["revision"], event["data"]["changes"]) for event in get_events(office_client)]

    assert changes == [(1, {"address": "First"}), (2, {"address": "Second"})]


def test_each_form_event_links_to_its_own_signature(office_client, seafarer):
    signatures = [build_signature_png(100), build_signature_png(200)]
    form = submit_form(seafarer, signature_png=signatures[0])
    office_client.post(f"{BASE_PATH}/forms/{form.id}/return", {"comment": "Sign again"})
    submit_form(seafarer, form, signature_png=signatures[1])

    urls = [event["data"]["signatureUrls"]["signature"] for event in get_events(office_client)]

    assert [office_client.get(url).content for url in urls] == signatures


def test_signature_read_is_audited(office_client, seafarer):
    form = submit_form(seafarer)

    office_client.get(get_events(office_client)[0]["data"]["signatureUrls"]["signature"])

    assert AuditEntry.objects.values_list("action", "record_id").get() == ("read_signature", str(form.id))


def test_cursor_continues_after_its_event(office_client, seafarer):
    create_events(seafarer, 3)
    first_page = get_feed_page(office_client, limit=2)

    second_page = get_feed_page(office_client, limit=2, after=first_page["nextCursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert [event["sequence"] for event in second_page["results"]] == [3]


def test_cursor_stays_while_there_is_no_new_event(office_client, seafarer):
    create_events(seafarer)
    cursor = get_feed_page(office_client)["nextCursor"]

    assert get_feed_page(office_client, after=cursor) == {"results": [], "nextCursor": cursor, "hasMore": False}


def test_backlog_larger_than_the_largest_page_is_read_whole(office_client, seafarer):
    for _ in range(MAX_PAGE_SIZE + 5):
        append_event(event_type="availability.changed", user=seafarer, record_id=seafarer.id, data={})

    first_page = get_feed_page(office_client, limit=MAX_PAGE_SIZE)

    assert first_page["hasMore"] is True
    assert len(get_events(office_client, after=first_page["nextCursor"])) == 5


def test_malformed_cursor_is_refused(office_client):
    assert get_field_codes(office_client.get(f"{BASE_PATH}/events?after=42")) == {"after": "invalid"}


def test_cursor_from_before_a_restore_is_refused_although_its_sequence_exists(office_client, seafarer):
    backup = transaction.savepoint()
    create_events(seafarer)
    cursor = get_feed_page(office_client)["nextCursor"]
    transaction.savepoint_rollback(backup)
    create_events(seafarer, 2)
    get_feed_page(office_client)

    assert get_error(office_client.get(f"{BASE_PATH}/events", {"after": cursor})) == (409, "unknown_cursor")


def test_rolled_back_submission_leaves_no_gap(office_client, seafarer):
    with transaction.atomic():
        create_events(seafarer)
        transaction.set_rollback(True)
    create_events(seafarer)

    assert [event["sequence"] for event in get_events(office_client)] == [1]


def test_erasing_a_user_removes_their_data_from_the_feed(office_client, seafarer):
    submit_profile_change(seafarer, address="Jalan Mawar 9")

    office_client.delete(f"{BASE_PATH}/users/crew-1")

    [event] = get_events(office_client)
    assert [event[name] for name in ("userId", "userExternalId", "recordId", "data")] == [None] * 4
    assert "Mawar" not in str(dump_database())


def test_cursor_of_an_erased_event_still_works(office_client, seafarer):
    create_events(seafarer)
    cursor = get_feed_page(office_client)["nextCursor"]
    create_events(UserFactory())

    seafarer.delete()

    assert [event["sequence"] for event in get_events(office_client, after=cursor)] == [2]


def test_query_count_does_not_grow_with_the_page(office_client, django_assert_num_queries):
    for user in UserFactory.create_batch(5):
        create_events(user)
    get_feed_page(office_client)

    with django_assert_num_queries(3):
        get_feed_page(office_client)


@pytest.mark.django_db(transaction=True)
def test_concurrent_readers_see_every_concurrent_write_once(office_client):
    thread_count, write_count = 4, 8

    def write_and_read():
        user, events = UserFactory(email=f"{uuid.uuid4()}@example.com"), []
        for day_count in range(write_count):
            set_availability(user=user, available_from=date(2030, 1, 1) + timedelta(days=day_count))
            events += get_events(office_client, after=events[-1]["cursor"] if events else "")
        return events

    event_lists = run_concurrently(write_and_read, thread_count)

    feed = get_events(office_client)
    assert [event["sequence"] for event in feed] == list(range(1, thread_count * write_count + 1))
    assert all(events == feed[: len(events)] for events in event_lists)


@pytest.mark.skipif(connection.vendor == "sqlite", reason="SQLite has one writer at a time.")
@pytest.mark.django_db(transaction=True)
def test_event_that_commits_after_a_later_one_is_not_skipped(office_client, seafarer):
    is_written, may_commit = ThreadEvent(), ThreadEvent()

    def write_with_late_commit():
        with transaction.atomic():
            create_events(seafarer)
            is_written.set()
            may_commit.wait(20)
        connection.close()

    with ThreadPoolExecutor(1) as executor:
        executor.submit(write_with_late_commit)
        is_written.wait(20)
        create_events(UserFactory())
        cursor = get_feed_page(office_client)["nextCursor"]
        may_commit.set()

    assert [event["userExternalId"] for event in get_events(office_client, after=cursor)] == ["crew-1"]
