import pytest

from audit.tests.staff import create_staff_client, get_record_url, post_change_form
from payroll.tests.factories import PayslipFactory

pytestmark = pytest.mark.django_db


def test_net_that_differs_from_the_lines_is_a_field_error():
    response = post_change_form(create_staff_client("Pay"), get_record_url(PayslipFactory()), net="1.00")

    assert response.context["adminform"].form.has_error("net", "net_mismatch")


@pytest.mark.parametrize("lines", ["", "{}", "[1]", "not JSON"])
def test_malformed_lines_are_refused(lines):
    response = post_change_form(create_staff_client("Pay"), get_record_url(PayslipFactory()), lines=lines)

    assert response.context["adminform"].form.has_error("lines")
