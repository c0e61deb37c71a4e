from ajour.core.services import Services
from ajour.domain.errors import InvalidInputError
from ajour.domain.identifiers import is_email


async def deliver_text(services: Services, identifier: str, *, subject: str, text: str) -> None:
    """Send `text` by mail or SMS, whichever `identifier` is for. Only mail has a `subject`."""
    if is_email(identifier):
        if services.mail_gateway is None:
            raise InvalidInputError("email_unavailable", "SMTP_HOST is not configured")
        await services.mail_gateway.send_mail(identifier, subject, text)
    else:
        if services.sms_gateway is None:
            raise InvalidInputError("sms_unavailable", "SMS_GATEWAY_URL is not configured")
        await services.sms_gateway.send_sms(identifier, text)
