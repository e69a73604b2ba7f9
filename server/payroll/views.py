from uuid import UUID

from django.db.models import F
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from accounts.flags import Flag
from core.serializers import validate_input
from payroll.serializers import (
    FinanceItemSerializer,
    PayslipMailResultSerializer,
    PayslipMailSerializer,
    PayslipSerializer,
)
from payroll.services import get_published_payslips, send_payslip_mail
from sync.idempotency import KEY_PARAMETER, find_recorded_response, run_write_once


class PayslipListView(CrewView):
    required_flag = Flag.PAYSLIP

    @extend_schema(responses=PayslipSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Published payslips with their lines, the latest period first."""
        payslips = get_published_payslips(self.user).order_by("-period", "-published_at", "id")
        return Response(PayslipSerializer(payslips, many=True).data)


class PayslipDetailView(CrewView):
    required_flag = Flag.PAYSLIP

    @extend_schema(responses=PayslipSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """One published payslip."""
        return Response(PayslipSerializer(get_published_payslips(self.user).get(pk=id)).data)


class PayslipMailView(CrewView):
    required_flag = Flag.PAYSLIP

    @extend_schema(parameters=[KEY_PARAMETER], request=PayslipMailSerializer, responses=PayslipMailResultSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Mail the payslip as a PDF to the user's own address.

        Gives 429 throttled past 24 mails a day or for a repeat within a minute, and 503 mail_unavailable.
        """
        if recorded_response := find_recorded_response(self):
            return recorded_response
        send_payslip_mail(user=self.user, payslip_id=id, **validate_input(PayslipMailSerializer, request.data))
        # The response is stored with the idempotency key, so it holds nothing of the payslip.
        return run_write_once(self, lambda: Response(PayslipMailResultSerializer(self.user).data))


class FinanceListView(CrewView):
    required_flag = Flag.FINANCE

    @extend_schema(responses=FinanceItemSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Allotments and advances: those without paidOn first, then the latest paid."""
        items = self.user.finance_items.order_by(F("paid_on").desc(nulls_first=True), "-created_at", "id")
        return Response(FinanceItemSerializer(items, many=True).data)
