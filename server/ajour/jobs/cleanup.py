from ajour.core.accounts.sign_in_codes import delete_old_codes
from ajour.core.auth_sessions import delete_expired_auth_sessions
from ajour.core.services import Services
from ajour.core.socket_connections import delete_expired_connections


async def delete_expired_rows(services: Services) -> None:
    async with services.open_session() as session:
        await delete_old_codes(session, services.get_time())
        await delete_expired_auth_sessions(session, services.get_time())
        await delete_expired_connections(session, services.get_time())
        await session.commit()
