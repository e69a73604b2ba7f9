from accounts.models import User
from demo.dates import format_month, get_date, get_past_time
from demo.records import save_validated
from vacancies.models import Vacancy, VacancyApplication

OFFICER = "Certificate of Competency for the rank\n12 months in rank\nGood spoken English"
RATING = "Basic safety training\n12 months of sea service\nValid medical certificate"

# (rank, vessel type, days until closing, requirements)
VACANCIES = [
    ("Second Officer", "Container", 18, f"{OFFICER}\nECDIS type training"),
    ("Second Officer", "Chemical tanker", 3, f"{OFFICER}\nAdvanced chemical tanker training"),
    ("Second Officer", "Bulk carrier", 48, f"{OFFICER}\nUS C1/D crew visa"),
    ("Chief Officer", "Bulk carrier", 30, f"{OFFICER}\nExperience with grain cargoes"),
    ("Third Engineer", "LPG carrier", 12, f"{OFFICER}\nBasic gas tanker training"),
    ("Able Seafarer", "Container", 25, f"{RATING}\nAble seafarer deck certificate"),
    ("Chief Cook", "Oil tanker", 40, f"{RATING}\nShip's cook certificate"),
    ("Deck Cadet", "Bulk carrier", 60, "Enrolled at a maritime academy\nBasic safety training"),
    ("Second Officer", "Oil tanker", -10, f"{OFFICER}\nAdvanced oil tanker training"),
    ("Oiler", "Container", -4, RATING),
]


def load_vacancies(*, rizky: User, applicant: User) -> None:
    vacancies = {
        (rank, vessel_type): save_validated(
            Vacancy(
                external_id=f"vacancy-{index}",
                rank=rank,
                vessel_type=vessel_type,
                join_window=format_month(closing_offset + 35),
                requirements=requirements,
                closes_at=get_date(closing_offset),
            )
        )
        for index, (rank, vessel_type, closing_offset, requirements) in enumerate(VACANCIES, start=1)
    }
    create_application(rizky, vacancies["Second Officer", "Container"], age_days=2)
    create_application(applicant, vacancies["Oiler", "Container"], age_days=9)


def create_application(user: User, vacancy: Vacancy, *, age_days: int) -> None:
    application = save_validated(
        VacancyApplication(user=user, vacancy=vacancy, applied_on=get_date(-age_days), closes_at=vacancy.closes_at)
    )
    application.created_at = get_past_time(days=age_days)
    application.save()
