"""Dates relative to today, so that the demo company looks the same on any day."""

from datetime import date, datetime, timedelta

from django.utils import timezone


def get_date(day_offset: int) -> date:
    return timezone.localdate() + timedelta(days=day_offset)


def get_past_time(*, days: int = 0, hours: int = 0) -> datetime:
    return timezone.now() - timedelta(days=days, hours=hours)


def format_month(day_offset: int) -> str:
    return f"{get_date(day_offset):%B %Y}"
