from accounts.models import User
from assignments.models import HealthRecord
from demo.dates import get_date
from demo.records import save_validated

Kind = HealthRecord.Kind

# (kind, title, result, is_fit, day offset, valid-until day offset)
RECORDS = {
    "rizky": [
        (Kind.MEDICAL_EXAM, "", "Fit for sea duty", True, -3, 727),
        (Kind.MEDICAL_EXAM, "", "Fit for sea duty", True, -745, -15),
        (Kind.VACCINATION, "Yellow fever", "Single dose", None, -2870, None),
        (Kind.VACCINATION, "Typhoid", "Single dose", None, -1166, -70),
        (Kind.FITNESS, "Drug and alcohol test", "Negative", True, -3, 362),
    ],
    "maria": [
        (Kind.MEDICAL_EXAM, "", "Fit for catering duty; must wear glasses", True, -150, 580),
        (Kind.VACCINATION, "Yellow fever", "Single dose", None, -3300, None),
        (Kind.VACCINATION, "Cholera", "Two doses", None, -620, 110),
        (Kind.FITNESS, "Food handler's screening", "Passed", True, -148, 217),
        (Kind.FITNESS, "Blood pressure check", "High; repeat in one week", False, -158, -151),
    ],
}


def load_health_records(users: dict[str, User]) -> None:
    for key, records in RECORDS.items():
        for index, (kind, title, result, is_fit, day_offset, validity_offset) in enumerate(records, start=1):
            save_validated(
                HealthRecord(
                    external_id=f"{key}-health-{index}",
                    user=users[key],
                    kind=kind,
                    title=title,
                    result=result,
                    is_fit=is_fit,
                    date=get_date(day_offset),
                    valid_until=None if validity_offset is None else get_date(validity_offset),
                )
            )
