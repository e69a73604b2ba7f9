"""Authentication and feature gating of the app API."""

from typing import cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.views import APIView
from rest_framework_simplejwt.authentication import JWTAuthentication

from accounts.flags import Flag, has_flag
from accounts.models import Session, User
from accounts.sessions import authenticate_token


class CrewAuthentication(JWTAuthentication):
    def authenticate(self, request: Request) -> tuple[User, Session] | None:  # type: ignore[override]
        raw_token = self.get_raw_token(self.get_header(request) or b"")
        if raw_token is None:
            return None
        session = authenticate_token(raw_token)
        return session.user, session


class CrewAuthenticationScheme(SimpleJWTScheme):
    target_class = "accounts.access.CrewAuthentication"
    name = "crewToken"


class CrewView(APIView):
    """The base of every authenticated view of the app API."""

    authentication_classes = [CrewAuthentication]
    required_flag: Flag | None = None

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def session(self) -> Session:
        return cast(Session, self.request.auth)

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        if self.required_flag and not has_flag(self.user, self.required_flag):
            raise PermissionDenied(f"The user lacks flag={self.required_flag}.", code="feature_unavailable")
