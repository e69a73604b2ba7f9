from datetime import date
from typing import Any

from accounts.models import User
from crew.models import CrewProfile, SeaService
from crew.services import accept_profile_change, reject_profile_change, set_availability, submit_profile_change
from demo.dates import get_date, get_past_time
from demo.records import save_validated

APPROVED_SEAFARER = {"role": User.Role.SEAFARER, "approval_status": User.ApprovalStatus.APPROVED}
PAID_SEAFARER = {**APPROVED_SEAFARER, "is_payslip_eligible": True, "is_finance_eligible": True}

# Keyed by the local part of the address in logins.json, which is also the user's external_id.
ACCOUNTS: dict[str, dict[str, Any]] = {
    "rizky": PAID_SEAFARER,
    "maria": PAID_SEAFARER,
    "budi": PAID_SEAFARER,
    "applicant": {"role": User.Role.APPLICANT, "approval_status": User.ApprovalStatus.APPROVED},
    "pending": {"role": User.Role.SEAFARER, "approval_status": User.ApprovalStatus.PENDING, "is_invited": True},
    "suspended": {"role": User.Role.SEAFARER, "approval_status": User.ApprovalStatus.SUSPENDED},
}

PROFILES: dict[str, dict[str, Any]] = {
    "rizky": {
        "full_name": "Rizky Pratama",
        "birth_date": date(1994, 5, 4),
        "nationality": "Indonesia",
        "rank": "Second Officer",
        "phone": "+62 812 0000 0107",
        "address": "Jl. Kenanga Indah No. 27\nSemarang 50144",
        "next_of_kin": {"name": "Dewi Pratama", "relation": "Spouse", "phone": "+62 813 0000 0118"},
    },
    "maria": {
        "full_name": "María Concepción Dela Cruz-Villanueva Santos",
        "birth_date": date(1986, 12, 8),
        "nationality": "Philippines",
        "rank": "Chief Cook",
        "phone": "+63 917 000 0123",
        "address": "8 Bougainvillea Lane\nIloilo City 5000",
        "next_of_kin": {"name": "José Antonio Villanueva Santos", "relation": "Spouse", "phone": "+63 917 000 0124"},
    },
    "budi": {"full_name": "Budi Santoso", "nationality": "Indonesia", "rank": "Able Seafarer"},
    "applicant": {
        "full_name": "Andi Saputra",
        "birth_date": date(2001, 8, 19),
        "nationality": "Indonesia",
        "rank": "Oiler",
        "phone": "+62 852 0000 0161",
    },
    "pending": {"full_name": "Suryanto", "nationality": "Indonesia", "rank": "Third Engineer"},
    "suspended": {"full_name": "Hendra Gunawan", "nationality": "Indonesia", "rank": "Bosun"},
}

# (vessel name, vessel type, rank, sign-on day offset, sign-off day offset)
SEA_SERVICE: dict[str, list[tuple[str, str, str, int, int | None]]] = {
    "rizky": [
        ("MV Teluk Bayur", "Bulk carrier", "Second Officer", -342, -75),
        ("MT Laut Banda", "Chemical tanker", "Third Officer", -731, -492),
        ("MV Tanjung Emas", "Container", "Third Officer", -1090, -880),
        ("MV Selat Lombok", "Bulk carrier", "Third Officer", -1450, -1245),
        ("MT Laut Seram", "Chemical tanker", "Third Officer", -1900, -1700),
        ("MV Pulau Bintan", "Container", "Deck Cadet", -2600, -2410),
        ("MV Pulau Rote", "General cargo", "Deck Cadet", -2850, -2660),
    ],
    "maria": [
        ("MV Pacific Horizon Endeavour", "Container", "Chief Cook", -130, None),
        ("MV Visayan Pearl", "Ro-ro passenger", "Chief Cook", -420, -240),
        ("MT Laut Banda", "Chemical tanker", "Second Cook", -1010, -760),
    ],
    "applicant": [("KM Bahari Jaya", "General cargo", "Wiper", -560, -200)],
}


def load_crew(emails: list[str]) -> dict[str, User]:
    """Create a user for each address, and return the users by external_id."""
    users = {}
    for email in emails:
        key = email.partition("@")[0]
        users[key] = create_user(key, email)
        create_sea_service(users[key], SEA_SERVICE.get(key, []))
    create_profile_changes(rizky=users["rizky"], maria=users["maria"])
    set_availability(user=users["applicant"], available_from=get_date(14))
    return users


def create_user(key: str, email: str) -> User:
    user = save_validated(User(external_id=key, email=email, **ACCOUNTS[key]))
    if key in ("rizky", "maria"):
        # A notice older than the account is never unread.
        user.created_at = get_past_time(days=800)
        user.save()
    profile = CrewProfile.objects.get(user=user)
    for name, value in PROFILES[key].items():
        setattr(profile, name, value)
    user.profile = save_validated(profile)
    return user


def create_sea_service(user: User, contracts: list[tuple[str, str, str, int, int | None]]) -> None:
    for index, (vessel_name, vessel_type, rank, sign_on_offset, sign_off_offset) in enumerate(contracts, start=1):
        save_validated(
            SeaService(
                external_id=f"{user.external_id}-service-{index}",
                user=user,
                vessel_name=vessel_name,
                vessel_type=vessel_type,
                rank=rank,
                sign_on=get_date(sign_on_offset),
                sign_off=None if sign_off_offset is None else get_date(sign_off_offset),
            )
        )


def create_profile_changes(*, rizky: User, maria: User) -> None:
    submit_profile_change(user=rizky, edits={"phone": "+62 812 0000 0142"})

    submit_profile_change(user=maria, edits={"address": "41 Sampaguita Street, Barangay San Isidro\nIloilo City 5000"})
    accept_profile_change(change_id=maria.profile_changes.get(status="pending").id)
    submit_profile_change(user=maria, edits={"next_of_kin": {"name": "Luz Dela Cruz", "relation": "Mother"}})
    reject_profile_change(
        change_id=maria.profile_changes.get(status="pending").id,
        reason="Please give your mother's own phone number too.",
    )
