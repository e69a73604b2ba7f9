from company.models import Company
from demo.records import save_validated

COMPLAINT_PROCEDURE = """\
1. Raise the matter with your head of department, in person or in writing.
2. If it is not settled within 3 days, write to the master, who answers within 7 days.
3. If you are still not satisfied, write to complaints@example.com. The crewing manager answers within 14 days.

A colleague or a union representative may accompany you. You will not be penalised for making a complaint."""


def load_company() -> None:
    save_validated(
        Company(
            crewing_name="Sari Wulandari",
            crewing_phone="+62 21 0000 0100",
            crewing_email="crewing@example.com",
            crewing_hours="Monday to Friday, 08:00–17:00 WIB",
            crewing_address="Jl. Dermaga Biru No. 12\nTanjung Priok, Jakarta Utara 14310",
            emergency_name="24-hour duty officer",
            emergency_phone="+62 811 0000 0199",
            emergency_email="duty@example.com",
            complaint_procedure=COMPLAINT_PROCEDURE,
        )
    )
