FROM python:3.13-slim

ENV PYTHONUNBUFFERED=1 \
    MEDIA_DIRECTORY=/var/lib/ajour/media \
    UVICORN_HOST=0.0.0.0 \
    UVICORN_PORT=8000 \
    UVICORN_WS_MAX_SIZE=1000000
WORKDIR /opt/ajour

COPY requirements.lock ./
RUN pip install --no-cache-dir --requirement requirements.lock

COPY alembic.ini ./
COPY migrations migrations
COPY ajour ajour
RUN python -m compileall -q ajour \
    && useradd --uid 10001 --create-home ajour \
    && install --directory --owner ajour --mode 700 "$MEDIA_DIRECTORY"

USER ajour
VOLUME $MEDIA_DIRECTORY
EXPOSE 8000
HEALTHCHECK --start-period=30s \
    CMD python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:$UVICORN_PORT/health', timeout=5)"

# A compression context takes more memory than the socket that it belongs to.
CMD ["uvicorn", "ajour.main:create_app", "--factory", "--timeout-graceful-shutdown", "15", "--ws-per-message-deflate", "false"]
