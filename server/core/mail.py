from django.core.mail import EmailMessage

from core.errors import MailUnavailableError


def send_message(message: EmailMessage) -> None:
    """Send over SMTP now. Call it outside any transaction: the mail server can take EMAIL_TIMEOUT to answer."""
    try:
        message.send()
    except OSError as error:
        raise MailUnavailableError(f"The mail server did not accept the message: {type(error).__name__}.") from error
