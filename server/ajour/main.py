"""The composition root: builds the gateways from the settings and the application from the gateways."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import socketio
from fastapi import FastAPI
from pydantic import SecretStr

from ajour.api.application import build_api
from ajour.config import Settings
from ajour.core.bundled_articles import install_articles, read_bundled_articles
from ajour.core.services import Services
from ajour.db.engine import create_engine
from ajour.domain.sign_in import generate_sign_in_code
from ajour.gateways.integrations.addresses import IntegrationAddresses
from ajour.gateways.integrations.gateway import IntegrationGateway
from ajour.gateways.mail import MailGateway, SmtpMailGateway
from ajour.gateways.media_store import DirectoryMediaStore
from ajour.gateways.publisher import EventPublisher
from ajour.gateways.sms import HttpSmsGateway, SmsGateway
from ajour.jobs.schedules import build_scheduler


def create_app() -> FastAPI:
    services = build_services(Settings())
    if services.sms_gateway is None and services.mail_gateway is None:
        raise SystemExit("Set SMS_GATEWAY_URL or SMTP_HOST: sign-in codes need at least one channel")
    return build_app(services)


def build_app(services: Services) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        await install_articles(services, read_bundled_articles())
        scheduler = build_scheduler(services)
        scheduler.start()
        yield
        scheduler.shutdown()
        await services.engine.dispose()

    return build_api(services, lifespan)


def build_services(settings: Settings) -> Services:
    return Services(
        engine=create_engine(settings.database_url),
        secret_key=settings.secret_key.get_secret_value(),
        publisher=EventPublisher(build_socket_server()),
        media_store=DirectoryMediaStore(settings.media_directory),
        sms_gateway=build_sms_gateway(settings),
        mail_gateway=build_mail_gateway(settings),
        integration_gateway=build_integration_gateway(settings),
        get_time=lambda: datetime.now(UTC),
        generate_code=generate_sign_in_code,
    )


def build_socket_server() -> socketio.AsyncServer:
    # A socket authenticates with a token, never a cookie, so a foreign origin gains nothing and Origin is not checked.
    return socketio.AsyncServer(async_mode="asgi", transports=["websocket"], cors_allowed_origins=[])


def build_sms_gateway(settings: Settings) -> SmsGateway | None:
    if settings.sms_gateway_url is None:
        return None
    return HttpSmsGateway(settings.sms_gateway_url, read_secret(settings.sms_gateway_token))


def build_mail_gateway(settings: Settings) -> MailGateway | None:
    if settings.smtp_host is None or settings.smtp_sender is None:
        return None
    return SmtpMailGateway(
        host=settings.smtp_host,
        port=settings.smtp_port,
        security=settings.smtp_security,
        sender=settings.smtp_sender,
        username=settings.smtp_username,
        password=read_secret(settings.smtp_password),
    )


def build_integration_gateway(settings: Settings) -> IntegrationGateway:
    warehouse_url = str(settings.warehouse_a_url) if settings.warehouse_a_url else None
    return IntegrationGateway(IntegrationAddresses(warehouse_url, tuple(map(str, settings.erp_b_url_prefixes))))


def read_secret(secret: SecretStr | None) -> str | None:
    return secret.get_secret_value() if secret else None
