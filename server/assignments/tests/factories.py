from datetime import date, time, timedelta

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from assignments.models import Assignment, AssignmentUpdate, HealthRecord, JoiningStep, ReadinessItem, TravelLeg


class AssignmentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Assignment

    user = factory.SubFactory(UserFactory)
    vessel_name = "MV Example"
    rank = "Second Officer"
    port = "Singapore"
    planned_join = factory.LazyFunction(lambda: timezone.localdate() + timedelta(days=30))
    status = Assignment.Status.CONFIRMED


class ReadinessItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ReadinessItem

    assignment = factory.SubFactory(AssignmentFactory)
    label = "Passport"


class JoiningStepFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = JoiningStep

    assignment = factory.SubFactory(AssignmentFactory)
    name = "Visa"


class AssignmentUpdateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = AssignmentUpdate

    assignment = factory.SubFactory(AssignmentFactory)
    text = "Your flight is booked"


class TravelLegFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = TravelLeg

    assignment = factory.SubFactory(AssignmentFactory)
    from_name = "Jakarta"
    to_name = "Singapore"
    departure_date = date(2027, 2, 1)
    departure_time = time(8, 35)
    departure_time_zone = "Asia/Jakarta"
    arrival_date = date(2027, 2, 1)
    arrival_time = time(11, 25)
    arrival_time_zone = "Asia/Singapore"


class HealthRecordFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = HealthRecord

    user = factory.SubFactory(UserFactory)
    kind = HealthRecord.Kind.MEDICAL_EXAM
    date = date(2026, 1, 8)
    result = "Fit for sea duty"
