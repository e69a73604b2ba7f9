import io
import logging

import pytest
from celery import shared_task
from celery.signals import after_setup_logger
from django.apps import apps

from accounts.sessions import create_session, issue_token

ACCESS_LOG_FORMAT = '%s - "%s %s HTTP/%s" %d'
PASSPORT_NUMBER = "C4821907"


@pytest.fixture
def attach_stream(monkeypatch):
    """Give a logger one unformatted handler, as uvicorn and Celery do, and return the handler's stream."""

    def attach(logger):
        stream = io.StringIO()
        monkeypatch.setattr(logger, "handlers", [logging.StreamHandler(stream)])
        return stream

    return attach


@pytest.fixture
def format_log(attach_stream):
    """Return a function that logs through uvicorn's access logger and returns the output."""
    logger = logging.getLogger("uvicorn.access")
    stream = attach_stream(logger)
    apps.get_app_config("operations").ready()

    def format_entry(*arguments, **options):
        logger.error(*arguments, **options)
        return stream.getvalue()

    return format_entry


def test_access_log_omits_the_client_address_and_the_query(format_log):
    output = format_log(ACCESS_LOG_FORMAT, "203.0.113.9:4711", "GET", "/admin/accounts/user/?q=Rizky", "1.1", 200)

    assert output.endswith('client - "GET /admin/accounts/user/?[redacted] HTTP/1.1" 200\n')


@pytest.mark.parametrize("external_id", ["rizky@example.com", "rizky%40example.com"])
def test_address_in_a_path_is_redacted(format_log, external_id):
    output = format_log(ACCESS_LOG_FORMAT, "", "PUT", f"/integration/v1/users/{external_id}", "1.1", 200)

    assert "/integration/v1/users/[redacted] HTTP" in output


def test_token_is_redacted(format_log, seafarer):
    output = format_log("Received %s", issue_token(session=create_session(user=seafarer)))

    assert output.endswith("Received [redacted]\n")


def test_exception_keeps_types_and_frames_but_no_message(format_log):
    try:
        raise KeyError(PASSPORT_NUMBER) from ValueError(PASSPORT_NUMBER)
    except KeyError as error:
        output = format_log("Failed: %s", error, exc_info=True)

    assert PASSPORT_NUMBER not in output
    assert all(text in output for text in ("KeyError", "ValueError", __file__))


@shared_task
def raise_with_personal_data():
    raise ValueError(PASSPORT_NUMBER)


def test_failed_task_is_logged_without_its_message(attach_stream):
    logger = logging.getLogger("celery.app.trace")
    stream = attach_stream(logger)
    after_setup_logger.send(sender=None, logger=logger)

    raise_with_personal_data.apply()

    assert "ValueError" in stream.getvalue()
    assert PASSPORT_NUMBER not in stream.getvalue()
