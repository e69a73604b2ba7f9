from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from accounts.sessions import create_session, issue_token


def create_client(user):
    """Return an API client with a new session of the user."""
    return create_token_client(issue_token(session=create_session(user=user)))


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def run_concurrently(operation, count):
    """Call operation on count threads at once and return the results. Requires django_db(transaction=True)."""
    barrier = Barrier(count)

    def run_operation(_index):
        barrier.wait()
        try:
            return operation()
        finally:
            connection.close()

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_operation, range(count)))


def get_error(response):
    """Return the status code and the error code of a refusal."""
    return response.status_code, response.json()["code"]
