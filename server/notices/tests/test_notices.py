from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.factories import UserFactory
from notices.models import Notice
from notices.tests.factories import NoticeFactory
from tests.clients import create_client

pytestmark = pytest.mark.django_db


def get_titles(client):
    return [notice["title"] for notice in client.get("/api/v1/notices").json()["results"]]


def get_version(client):
    return client.get("/api/v1/me").json()["resourceVersions"]["notices"]


def test_notices_are_listed_newest_first(seafarer_client):
    NoticeFactory(title="New")
    NoticeFactory(title="Old", published_at=timezone.now() - timedelta(days=1))

    assert get_titles(seafarer_client) == ["New", "Old"]


def test_applicant_sees_only_notices_for_everyone():
    NoticeFactory(title="Crew only")
    NoticeFactory(title="Public", audience=Notice.Audience.EVERYONE)

    assert get_titles(create_client(UserFactory(is_applicant=True))) == ["Public"]


def test_future_notice_is_hidden(seafarer_client):
    NoticeFactory(published_at=timezone.now() + timedelta(hours=1))

    assert get_titles(seafarer_client) == []


def test_version_changes_when_a_future_notice_is_due(seafarer_client):
    NoticeFactory(published_at=timezone.now() + timedelta(hours=1))
    earlier_version = get_version(seafarer_client)

    with time_machine.travel(timezone.now() + timedelta(hours=2)):
        assert get_version(seafarer_client) != earlier_version


def test_notice_older_than_the_account_is_not_unread(seafarer_client):
    NoticeFactory(published_at=timezone.now() - timedelta(days=1))

    page = seafarer_client.get("/api/v1/notices").json()

    assert (page["unreadCount"], page["results"][0]["isUnread"]) == (0, False)


def test_reading_a_notice_lowers_the_unread_count(seafarer_client):
    notice, _ = NoticeFactory.create_batch(2)

    seafarer_client.patch(f"/api/v1/notices/{notice.id}/read")

    assert seafarer_client.get("/api/v1/notices").json()["unreadCount"] == 1


def test_receipt_of_another_user_leaves_the_notice_unread(seafarer_client):
    other_client = create_client(UserFactory())
    notice = NoticeFactory()

    other_client.patch(f"/api/v1/notices/{notice.id}/read")

    assert seafarer_client.get("/api/v1/notices").json()["results"][0]["isUnread"] is True


def test_pages_cover_notices_with_the_same_time_once(seafarer_client):
    NoticeFactory.create_batch(25, published_at=timezone.now())

    first_page = seafarer_client.get("/api/v1/notices").json()
    second_page = seafarer_client.get(first_page["next"]).json()

    assert len({notice["id"] for notice in first_page["results"] + second_page["results"]}) == 25
