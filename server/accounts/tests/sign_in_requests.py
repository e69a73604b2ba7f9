from django.core import mail

from accounts.sign_in import MAX_FAILED_ATTEMPT_COUNT


def request_code(client, email):
    return client.post("/api/v1/auth/code", {"email": email})


def verify_code(client, email, code):
    return client.post("/api/v1/auth/verify", {"email": email, "code": code})


def receive_code(client, email):
    """Request a code and return it, read from the first line of the mail."""
    assert request_code(client, email).status_code == 204
    return mail.outbox[-1].body.splitlines()[0]


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def send_wrong_codes(client, email, *, code="000000", count=MAX_FAILED_ATTEMPT_COUNT):
    """Send count codes that differ from code, and return the last response."""
    return [verify_code(client, email, build_wrong_code(code)) for _ in range(count)][-1]
