from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from ajour.gateways.integrations.gateway import IntegrationGateway
from ajour.gateways.mail import MailGateway
from ajour.gateways.media_store import MediaStore
from ajour.gateways.publisher import EventPublisher
from ajour.gateways.sms import SmsGateway


@dataclass(frozen=True)
class Services:
    """Everything outside the process. Development and tests replace single fields."""

    engine: AsyncEngine
    secret_key: str = field(repr=False)
    publisher: EventPublisher
    media_store: MediaStore
    sms_gateway: SmsGateway | None
    mail_gateway: MailGateway | None
    integration_gateway: IntegrationGateway
    get_time: Callable[[], datetime]
    generate_code: Callable[[], str]

    def open_session(self) -> AsyncSession:
        return AsyncSession(self.engine, expire_on_commit=False, info={"publisher": self.publisher})
