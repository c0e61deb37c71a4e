"""The composition root: builds the gateways from the settings and the application from the gateways."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

import socketio
import structlog
from fastapi import FastAPI
from pydantic import SecretStr, ValidationError

from ajour.api.application import build_api
from ajour.api.request_log import RequestLogMiddleware
from ajour.api.sockets.packets import ValidatedPacket
from ajour.config import Settings
from ajour.core.knowledge.bundled_articles import install_articles, read_bundled_articles
from ajour.core.services import Services
from ajour.db.engine import create_engine
from ajour.domain.sign_in import generate_sign_in_code
from ajour.file_formats.inspection import inspect_file
from ajour.file_formats.payroll.rendering import render_document
from ajour.gateways import socket_json
from ajour.gateways.integrations.addresses import IntegrationAddresses
from ajour.gateways.integrations.gateway import IntegrationGateway
from ajour.gateways.mail import MailGateway, SmtpMailGateway
from ajour.gateways.media_store import DirectoryMediaStore, MediaStore
from ajour.gateways.publisher import EventPublisher
from ajour.gateways.s3_media_store import S3MediaStore
from ajour.gateways.sms import HttpSmsGateway, SmsGateway
from ajour.gateways.worker_process import prepare_worker
from ajour.jobs.schedules import run_scheduler
from ajour.jobs.socket_revocation import listen_for_revocations
from ajour.logs import configure_logging

GC_ALLOCATION_THRESHOLD = 20_000

logger = structlog.get_logger()


def create_app() -> FastAPI:
    configure_logging()
    services = build_services(read_settings())
    if services.sms_gateway is None and services.mail_gateway is None:
        raise SystemExit("Set SMS_GATEWAY_URL or SMTP_HOST: sign-in codes need at least one channel")
    app = build_app(services)
    app.add_middleware(RequestLogMiddleware)
    return app


def read_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(item['loc'][0]).upper()}: {item['msg']}" if item["loc"] else item["msg"] for item in error.errors()
        ]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None


def build_app(services: Services) -> FastAPI:
    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        try:
            await install_articles(services, read_bundled_articles())
        except Exception:
            logger.exception("startup_failed", hint="check DATABASE_URL and run `alembic upgrade head`")
            raise
        # A full collection of the imported modules pauses the event loop for over 100 ms.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        # Otherwise the first bot job waits for a worker process to start and import the PDF libraries.
        worker_startup = asyncio.create_task(prepare_worker(render_document, inspect_file))
        revocation_listener = asyncio.create_task(listen_for_revocations(services))
        async with run_scheduler(services):
            logger.info("server_started")
            yield
            logger.info("server_stopping")
        worker_startup.cancel()
        revocation_listener.cancel()
        await asyncio.wait([revocation_listener])
        await services.publisher.socket_server.shutdown()
        await services.engine.dispose()
        logger.info("server_stopped")

    return build_api(services, lifespan)


def build_services(settings: Settings) -> Services:
    redis_url = read_secret(settings.redis_url)
    return Services(
        engine=create_engine(settings.database_url),
        secret_key=settings.secret_key.get_secret_value(),
        publisher=EventPublisher(build_socket_server(redis_url), redis_url),
        media_store=build_media_store(settings),
        sms_gateway=build_sms_gateway(settings),
        mail_gateway=build_mail_gateway(settings),
        integration_gateway=build_integration_gateway(settings),
        get_time=lambda: datetime.now(UTC),
        generate_code=generate_sign_in_code,
    )


def build_socket_server(redis_url: str | None) -> socketio.AsyncServer:
    manager = socketio.AsyncRedisManager(redis_url, channel="ajour") if redis_url else None
    # A socket authenticates with a token, never a cookie, so a foreign origin gains nothing and Origin is not checked.
    return socketio.AsyncServer(
        client_manager=manager,
        async_mode="asgi",
        transports=["websocket"],
        cors_allowed_origins=[],
        json=socket_json,
        serializer=ValidatedPacket,
    )


def build_media_store(settings: Settings) -> MediaStore:
    if settings.media_s3_endpoint_url is None:
        return DirectoryMediaStore(settings.media_directory)
    return S3MediaStore(
        endpoint_url=str(settings.media_s3_endpoint_url),
        region=settings.media_s3_region,
        bucket=settings.media_s3_bucket,
        access_key=settings.media_s3_access_key,
        secret_key=settings.media_s3_secret_key.get_secret_value(),
    )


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
