import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from ajour.domain.errors import UnavailableError
from ajour.gateways.mail import SmtpMailGateway


class Mailbox:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd names its hooks.
        self.envelopes.append(envelope)
        return "250 OK"


def check_credentials(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=tuple(credentials) == (b"ajour", b"secret"), handled=False)


@pytest.fixture
def mailbox():
    return Mailbox()


@pytest.fixture
async def mail_gateway(mailbox):
    def create_protocol():
        return SMTP(mailbox, hostname="localhost", authenticator=check_credentials, auth_require_tls=False)

    async with await asyncio.get_running_loop().create_server(create_protocol, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        yield SmtpMailGateway(host, port, "none", "Ажур <codes@example.com>", "ajour", "secret")


async def test_mail_arrives_with_its_cyrillic_subject_and_text(mail_gateway, mailbox):
    await mail_gateway.send_mail("anna@example.com", "Код для входа", "Ваш код 012345")
    [envelope] = mailbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("codes@example.com", ["anna@example.com"])
    assert (message["Subject"], message.get_content().strip()) == ("Код для входа", "Ваш код 012345")


async def test_wrong_password_is_a_delivery_failure(mail_gateway):
    with pytest.raises(UnavailableError, match="SMTPAuthenticationError"):
        await replace(mail_gateway, password="wrong").send_mail("anna@example.com", "Code", "012345")


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_required_encryption_never_falls_back_to_plain_text(mail_gateway, mailbox, security):
    with pytest.raises(UnavailableError):
        await replace(mail_gateway, security=security).send_mail("anna@example.com", "Code", "012345")
    assert mailbox.envelopes == []
