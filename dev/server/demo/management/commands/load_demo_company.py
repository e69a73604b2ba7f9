import json
from pathlib import Path
from typing import Any

from django.contrib.auth.models import User as StaffUser
from django.core.management.base import BaseCommand
from django.db import transaction

from accounts.models import User
from demo.assignments import load_assignments
from demo.company import load_company
from demo.crew import ACCOUNTS, load_crew
from demo.documents import load_documents
from demo.form_templates import load_form_templates
from demo.forms import load_forms
from demo.health import load_health_records
from demo.notices import load_notices, mark_older_notices_read
from demo.payroll import load_payroll
from demo.vacancies import load_vacancies

LOGINS_PATH = Path(__file__).resolve().parents[4] / "logins.json"


class Command(BaseCommand):
    help = "Load the invented demo company with the logins of dev/logins.json, unless it is already loaded."

    def handle(self, *args: Any, **options: Any) -> None:
        if not User.objects.filter(external_id__in=ACCOUNTS).exists():
            self.load_records()

    @transaction.atomic
    def load_records(self) -> None:
        logins = json.loads(LOGINS_PATH.read_text())
        StaffUser.objects.create_superuser(logins["admin"]["username"], password=logins["admin"]["password"])
        users = load_crew([login["email"] for login in logins["crew"]])
        rizky, maria, applicant = users["rizky"], users["maria"], users["applicant"]

        load_company()
        load_documents(rizky=rizky, maria=maria, applicant=applicant)
        load_assignments(rizky=rizky, maria=maria)
        load_health_records(users)
        load_form_templates()
        load_forms(rizky=rizky, maria=maria)
        load_payroll(rizky=rizky, maria=maria)
        load_vacancies(rizky=rizky, applicant=applicant)
        load_notices()
        mark_older_notices_read(rizky, unread_count=3)
        mark_older_notices_read(maria, unread_count=1)
