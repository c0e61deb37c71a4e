"""Sends every malformed event to the catch-all handler, which acknowledges it with an error.

By itself python-socketio drops an event that it cannot parse, and passes one named "connect" or "disconnect" to the
connection handlers.
"""

from socketio.packet import BINARY_EVENT, EVENT, Packet

MALFORMED_EVENT_NAME = "malformed"
RESERVED_EVENT_NAMES = ("*", "connect", "disconnect")


class ValidatedPacket(Packet):  # type: ignore[misc]
    """The `serializer` of the socket server."""

    packet_type: int
    data: object

    def decode(self, encoded_packet: str) -> int:
        try:
            attachment_count: int = super().decode(encoded_packet)
        except (ValueError, RecursionError):
            self.packet_type, self.data, attachment_count = EVENT, None, 0
        if self.packet_type == BINARY_EVENT or (self.packet_type == EVENT and not has_valid_name(self.data)):
            self.data = [MALFORMED_EVENT_NAME]
        return attachment_count


def has_valid_name(event: object) -> bool:
    match event:
        case [str(name), *_]:
            return name not in RESERVED_EVENT_NAMES
    return False
