from company.models import Company


def get_company() -> Company:
    """Return the stored record, or an unsaved one with empty values."""
    return Company.objects.first() or Company()
