import pytest

from accounts.tests.factories import UserFactory
from documents.tests.files import build_jpeg, post_document
from tests.clients import create_client


@pytest.fixture
def document(seafarer_client):
    return post_document(seafarer_client, build_jpeg()).json()


@pytest.fixture
def get_file(seafarer_client, document):
    return lambda headers=None: seafarer_client.get(f"/api/v1/documents/{document['id']}/files/0", headers=headers)


def test_range_returns_its_bytes_and_the_total_size(get_file, document):
    response = get_file({"Range": "bytes=10-19", "If-Range": f'"{document["fileKeys"][0]}"'})

    assert (response.status_code, response.content) == (206, get_file().content[10:20])
    assert (response["Content-Range"], response["Content-Length"]) == (f"bytes 10-19/{document['sizeBytes']}", "10")


@pytest.mark.parametrize("range_header", ["bytes=10-", "bytes=10-999999999"])
def test_range_ends_at_the_end_of_the_file(get_file, document, range_header):
    response = get_file({"Range": range_header})

    assert response.content == get_file().content[10:]
    assert response["Content-Range"] == f"bytes 10-{document['sizeBytes'] - 1}/{document['sizeBytes']}"


def test_range_of_a_replaced_file_returns_the_whole_current_file(get_file):
    response = get_file({"Range": "bytes=10-19", "If-Range": '"earlier.jpg"'})

    assert (response.status_code, response.content) == (200, get_file().content)


@pytest.mark.parametrize(
    "range_header", ["bytes=-10", "bytes=0-1,5-6", "bytes=9-3", "pages=1-2", "bytes=a-b", f"bytes={'9' * 5000}-"]
)
def test_unsupported_range_returns_the_whole_file(get_file, range_header):
    response = get_file({"Range": range_header})

    assert (response.status_code, response.content) == (200, get_file().content)


def test_range_that_starts_at_the_end_returns_416(get_file, document):
    response = get_file({"Range": f"bytes={document['sizeBytes']}-"})

    assert (response.status_code, response.json()["code"]) == (416, "range_not_satisfiable")


def test_range_of_another_users_file_returns_404(document):
    client = create_client(UserFactory())

    assert client.get(f"/api/v1/documents/{document['id']}/files/0", headers={"Range": "bytes=0-9"}).status_code == 404
