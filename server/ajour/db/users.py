from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ajour.db.base import Base
from ajour.domain.language import Language
from ajour.domain.roles import StaffRole


class User(Base):
    __tablename__ = "users"
    __table_args__ = (Index(None, "display_name", "id", postgresql_where=text("staff_role IS NOT NULL")),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    display_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    # Set instead of both on an account that holds the invitations to a staff member's identifier. It cannot sign in.
    placeholder_identifier: Mapped[str | None] = mapped_column(unique=True)
    language: Mapped[Language] = mapped_column(default=Language.RUSSIAN)
    staff_role: Mapped[StaffRole | None]
    photo_media_id: Mapped[UUID | None]
    created_at: Mapped[datetime]

    @property
    def auth_id(self) -> str:
        return self.phone or self.email or ""

    @property
    def staff(self) -> bool:
        return self.staff_role is not None

    @hybrid_property
    def is_manager(self) -> bool:
        return self.staff_role == StaffRole.MANAGER


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    device_name: Mapped[str] = mapped_column(default="")
    push_token: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class SocketConnection(Base):
    """An open socket, recorded so that any server process can disconnect it."""

    __tablename__ = "socket_connections"

    sid: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    """A sent code. The row outlives the code, because the rate limits count rows."""

    __tablename__ = "sign_in_codes"
    __table_args__ = (Index(None, "identifier", "created_at"), Index(None, "client_address", "created_at"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    identifier: Mapped[str]
    client_address: Mapped[str]
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
