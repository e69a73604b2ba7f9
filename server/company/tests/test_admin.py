import pytest

from audit.tests.staff import create_staff_client, get_admin_url, post_change_form
from company.models import Company
from company.tests.factories import CompanyFactory

pytestmark = pytest.mark.django_db


def test_contacts_are_added():
    post_change_form(create_staff_client("Crewing"), get_admin_url(Company, "add"), crewing_phone="+62 21 0000 0100")

    assert Company.objects.get().crewing_phone == "+62 21 0000 0100"


def test_second_company_cannot_be_added():
    CompanyFactory()

    assert create_staff_client("Crewing").get(get_admin_url(Company, "add")).status_code == 403
