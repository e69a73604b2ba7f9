from datetime import date, time, timedelta

import pytest
from django.core.exceptions import ValidationError
from django.utils import timezone

from assignments.models import JoiningStep
from assignments.tests.factories import (
    AssignmentFactory,
    HealthRecordFactory,
    JoiningStepFactory,
    ReadinessItemFactory,
    TravelLegFactory,
)
from documents.tests.factories import DocumentFactory

pytestmark = pytest.mark.django_db

EARLY_DATE = date(2020, 1, 1)


def get_error_codes(instance, **changes):
    for name, value in changes.items():
        setattr(instance, name, value)
    try:
        instance.full_clean()
    except ValidationError as error:
        return {name: errors[0].code for name, errors in error.error_dict.items()}
    return {}


@pytest.mark.parametrize(
    ("factory_class", "changes", "expected_codes"),
    [
        (AssignmentFactory, {"planned_sign_off": EARLY_DATE}, {"planned_sign_off": "before_planned_join"}),
        (AssignmentFactory, {"hotel_phone": "+65 6000 0100"}, {"hotel_name": "required"}),
        (AssignmentFactory, {"port_agent_phone": "+65 6000 0100"}, {"port_agent_name": "required"}),
        (
            AssignmentFactory,
            {"hotel_name": "Quay Hotel", "hotel_check_in": date(2027, 2, 1), "hotel_check_out": EARLY_DATE},
            {"hotel_check_out": "before_check_in"},
        ),
        (ReadinessItemFactory, {"document_type": "visa"}, {"document_type": "invalid_choice"}),
        (HealthRecordFactory, {"valid_until": EARLY_DATE}, {"valid_until": "before_date"}),
        (TravelLegFactory, {"departure_time_zone": "Jakarta"}, {"departure_time_zone": "unknown_time_zone"}),
        (TravelLegFactory, {"arrival_time_zone": ""}, {"arrival_time_zone": "required"}),
        (TravelLegFactory, {"arrival_time": time(9, 0)}, {"arrival_time": "before_departure"}),
    ],
)
def test_invalid_value_is_refused_by_field_and_code(factory_class, changes, expected_codes):
    assert get_error_codes(factory_class(), **changes) == expected_codes


def test_item_cannot_follow_the_document_of_another_user():
    assert get_error_codes(ReadinessItemFactory(), document=DocumentFactory()) == {"document": "wrong_owner"}


def test_item_cannot_follow_both_a_document_and_a_type():
    item = ReadinessItemFactory(document_type="passport")
    document = DocumentFactory(user=item.assignment.user)

    assert get_error_codes(item, document=document) == {"document_type": "conflicting_source"}


def test_leg_across_the_date_line_may_arrive_on_an_earlier_date():
    leg = TravelLegFactory(departure_time_zone="Asia/Tokyo", arrival_time_zone="Pacific/Honolulu")

    assert get_error_codes(leg, arrival_date=date(2027, 1, 31), arrival_time=time(20, 45)) == {}


def test_leg_needs_no_arrival():
    assert get_error_codes(TravelLegFactory(), arrival_date=None, arrival_time=None, arrival_time_zone="") == {}


def test_change_of_state_updates_the_time_of_a_step():
    earlier_time = timezone.now() - timedelta(days=3)
    step = JoiningStepFactory(updated_at=earlier_time)

    step.state = JoiningStep.State.DONE
    step.save()

    assert step.updated_at > earlier_time


def test_saving_an_unchanged_step_keeps_its_time():
    earlier_time = timezone.now() - timedelta(days=3)
    step = JoiningStepFactory(updated_at=earlier_time)

    step.save()

    assert step.updated_at == earlier_time
