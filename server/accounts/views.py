from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from accounts.access import CrewView
from accounts.models import Session
from accounts.serializers import CredentialsSerializer, EmailSerializer, SignInResultSerializer, TokenSerializer
from accounts.sessions import end_session, issue_token, refresh_token
from accounts.sign_in import issue_sign_in_code, verify_sign_in_code
from core.serializers import validate_input


class SignInView(APIView):
    permission_classes = []
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = "sign_in"


class RequestCodeView(SignInView):
    @extend_schema(request=EmailSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Send a sign-in code by e-mail."""
        issue_sign_in_code(**validate_input(EmailSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(SignInView):
    @extend_schema(request=CredentialsSerializer, responses=SignInResultSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a sign-in code for a token."""
        session = verify_sign_in_code(**validate_input(CredentialsSerializer, request.data))
        return Response(SignInResultSerializer({"token": issue_token(session=session), "user": session.user}).data)


class RefreshTokenView(CrewView):
    @extend_schema(request=None, responses=TokenSerializer)
    def post(self, request: Request) -> Response:
        """Issue a newer token for the same session."""
        return Response({"token": refresh_token(session=self.session)})


class SignOutView(CrewView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """End the session."""
        end_session(session=self.session, reason=Session.EndReason.SIGNED_OUT)
        return Response(status=status.HTTP_204_NO_CONTENT)
