from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.access import CrewView
from accounts.flags import Flag
from sync.idempotency import idempotent
from vacancies.serializers import VacancySerializer
from vacancies.services import apply_to_vacancy, get_visible_vacancies


class VacancyListView(CrewView):
    required_flag = Flag.VACANCIES

    @extend_schema(responses=VacancySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Open vacancies, and closed ones that the user applied to, by closing date."""
        return Response(VacancySerializer(get_visible_vacancies(self.user), many=True).data)


class VacancyApplyView(CrewView):
    required_flag = Flag.VACANCIES

    @extend_schema(request=None, responses=VacancySerializer)
    @idempotent
    def post(self, request: Request, id: UUID) -> Response:
        """Apply to a vacancy. A refusal is 409, with the code already_applied or vacancy_closed."""
        apply_to_vacancy(user=self.user, vacancy_id=id)
        return Response(VacancySerializer(get_visible_vacancies(self.user).get(pk=id)).data)
