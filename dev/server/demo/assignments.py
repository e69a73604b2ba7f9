from datetime import time
from typing import Any

from accounts.models import User
from assignments.models import Assignment, AssignmentUpdate, JoiningStep, ReadinessItem, TravelLeg
from demo.dates import get_date, get_past_time
from demo.records import save_validated

Status = Assignment.Status
State = JoiningStep.State

STEP_NAMES = ["Documents", "Medical", "Visa", "Travel", "Briefing"]

# (vessel name, vessel type, port, join day offset, sign-off day offset)
Contract = tuple[str, str, str, int, int]


def load_assignments(*, rizky: User, maria: User) -> None:
    create_assignment(rizky, ("MV Teluk Bayur", "Bulk carrier", "Surabaya", -342, -75), Status.COMPLETED)
    create_assignment(rizky, ("MT Laut Seram", "Chemical tanker", "Fujairah", 5, 245), Status.CANCELLED)
    load_confirmed_assignment(rizky)
    load_onboard_assignment(maria)
    load_proposed_assignment(maria)


def load_confirmed_assignment(user: User) -> None:
    assignment = create_assignment(
        user,
        ("MV Selat Makassar", "Bulk carrier", "Singapore", 22, 22 + 273),
        Status.CONFIRMED,
        hotel_name="Keppel Quay Seafarers' Hotel",
        hotel_phone="+65 6000 0175",
        hotel_address="18 Lighter Wharf Road\nSingapore 099018",
        hotel_booking_reference="KQ-204817",
        hotel_check_in=get_date(21),
        hotel_check_out=get_date(22),
        port_agent_name="Merlion Anchorage Agencies",
        port_agent_contact_name="Tan Wei Ming",
        port_agent_phone="+65 8000 0142",
        port_agent_email="agent@example.com",
        port_agent_address="7 Bunker Pier, #04-12\nSingapore 018907",
    )
    create_readiness_items(
        assignment,
        {"label": "Valid visa", "document": user.documents.get(type="visa")},
        {"label": "Passport", "document_type": "passport"},
        {"label": "Certificate of Competency", "document_type": "coc"},
        {"label": "Medical fitness", "met": True},
    )
    create_steps(
        assignment,
        (State.DONE, 5, ""),
        (State.DONE, 3, ""),
        (State.BLOCKED, 1, "Waiting for a new photo"),
        (State.IN_PROGRESS, 0, ""),
        (State.PENDING, 12, ""),
    )
    create_updates(assignment, (0, "Your flight is booked"), (4, "Joining port is now Singapore"))
    create_flight(
        assignment,
        departure=("Jakarta", "CGK", 21, time(8, 35), "Asia/Jakarta"),
        arrival=("Singapore", "SIN", 21, time(11, 25), "Asia/Singapore"),
        carrier="Nusa Air",
        number="NU 824",
        booking_reference="QX7B2L",
    )


def load_onboard_assignment(user: User) -> None:
    assignment = create_assignment(
        user,
        ("MV Pacific Horizon Endeavour", "Container", "Rotterdam", -130, 140),
        Status.ONBOARD,
        port_agent_name="Maasmond Scheepsagentuur",
        port_agent_phone="+31 10 000 0156",
    )
    create_readiness_items(
        assignment,
        {"label": "Passport", "document_type": "passport"},
        {"label": "Seaman's book", "document_type": "seaman_book"},
        {"label": "Medical certificate", "document_type": "medical"},
        {"label": "Flag state endorsement", "document": user.documents.get(type="coe")},
    )
    create_steps(assignment, *[(State.DONE, age_days, "") for age_days in (160, 150, 144, 135, 132)])
    create_updates(assignment, (6, "Your relief is planned for Rotterdam"), (130, "Welcome on board"))
    booking = {"carrier": "Luzon Airways", "booking_reference": "M4TR9K"}
    create_flight(
        assignment,
        departure=("Amsterdam", "AMS", 140, time(21, 50), "Europe/Amsterdam"),
        arrival=("Manila", "MNL", 141, time(17, 40), "Asia/Manila"),
        number="LZ 731",
        **booking,
    )
    create_flight(
        assignment,
        departure=("Manila", "MNL", 141, time(20, 55), "Asia/Manila"),
        arrival=("Iloilo", "ILO", 141, time(22, 10), "Asia/Manila"),
        number="LZ 2147",
        **booking,
    )


def load_proposed_assignment(user: User) -> None:
    assignment = create_assignment(user, ("MV Coral Meridian", "Bulk carrier", "Fremantle", 215, 485), Status.PROPOSED)
    create_readiness_items(
        assignment,
        {"label": "Seaman's book", "document_type": "seaman_book"},
        {"label": "Basic safety training", "document_type": "stcw_basic"},
        {"label": "Australian maritime crew visa", "document": user.documents.get(type="visa")},
        {"label": "Signed employment agreement", "reason": "We send it two months before you join."},
    )
    create_steps(assignment, (State.IN_PROGRESS, 2, "Checking your refresher"), *[(State.PENDING, 9, "")] * 4)


def create_assignment(user: User, contract: Contract, status: Assignment.Status, **values: Any) -> Assignment:
    vessel_name, vessel_type, port, join_offset, sign_off_offset = contract
    return save_validated(
        Assignment(
            external_id=f"{user.external_id}-assignment-{user.assignments.count() + 1}",
            user=user,
            vessel_name=vessel_name,
            vessel_type=vessel_type,
            rank=user.profile.rank,
            port=port,
            planned_join=get_date(join_offset),
            planned_sign_off=get_date(sign_off_offset),
            status=status,
            **values,
        )
    )


def create_readiness_items(assignment: Assignment, *items: dict[str, Any]) -> None:
    for position, values in enumerate(items):
        save_validated(ReadinessItem(assignment=assignment, position=position, **values))


def create_steps(assignment: Assignment, *steps: tuple[JoiningStep.State, int, str]) -> None:
    """steps holds (state, age in days, note) for each of STEP_NAMES."""
    for position, (name, (state, age_days, note)) in enumerate(zip(STEP_NAMES, steps, strict=True)):
        step = JoiningStep(assignment=assignment, position=position, name=name, state=state, note=note)
        step.updated_at = get_past_time(days=age_days)
        save_validated(step)


def create_updates(assignment: Assignment, *updates: tuple[int, str]) -> None:
    for age_days, text in updates:
        posted_at = get_past_time(days=age_days, hours=1)
        save_validated(AssignmentUpdate(assignment=assignment, text=text, posted_at=posted_at))


def create_flight(
    assignment: Assignment,
    *,
    departure: tuple[str, str, int, time, str],
    arrival: tuple[str, str, int, time, str],
    **values: str,
) -> None:
    """departure and arrival each hold (city, airport code, day offset, wall time, time zone)."""
    leg = TravelLeg(assignment=assignment, position=assignment.travel_legs.count(), **values)
    leg.from_name, leg.from_code, departure_offset, leg.departure_time, leg.departure_time_zone = departure
    leg.to_name, leg.to_code, arrival_offset, leg.arrival_time, leg.arrival_time_zone = arrival
    leg.departure_date = get_date(departure_offset)
    leg.arrival_date = get_date(arrival_offset)
    save_validated(leg)
