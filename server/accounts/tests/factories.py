import factory

from accounts.models import User


class UserFactory(factory.django.DjangoModelFactory):
    """An approved seafarer with every flag but joining."""

    class Meta:
        model = User

    class Params:
        is_applicant = factory.Trait(role=User.Role.APPLICANT)
        is_pending = factory.Trait(approval_status=User.ApprovalStatus.PENDING, is_invited=True)
        is_suspended = factory.Trait(approval_status=User.ApprovalStatus.SUSPENDED)

    email = factory.Sequence(lambda index: f"crew{index}@example.com")
    role = User.Role.SEAFARER
    approval_status = User.ApprovalStatus.APPROVED
    is_payslip_eligible = True
    is_finance_eligible = True
