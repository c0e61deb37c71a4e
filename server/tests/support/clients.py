import httpx

from ajour.core.auth_sessions import encode_token


def create_api_client(app, user=None):
    """Create an in-process HTTP client that is signed in as `user`, or anonymous."""
    headers = {"Authorization": f"Bearer {encode_token(user.id, app.state.services.secret_key)}"} if user else {}
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test", headers=headers)
