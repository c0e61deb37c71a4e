"""Sends every malformed event to the catch-all handler, which acknowledges it with an error.

By itself python-socketio drops an event that it cannot parse, and passes one named "connect" or "disconnect" to the
connection handlers.
"""

import re

from socketio.packet import EVENT, Packet

BINARY_PACKET_HEADER = re.compile(r"^[56]\d+-")
MALFORMED_EVENT_NAME = "malformed"
RESERVED_EVENT_NAMES = ("*", "connect", "disconnect")


class ValidatedPacket(Packet):  # type: ignore[misc]
    """The `serializer` of the socket server."""

    packet_type: int
    data: object

    def decode(self, encoded_packet: str) -> int:
        """Parse `encoded_packet`, and return the number of binary frames to wait for."""
        try:
            # No event takes binary data, so its placeholders stay in the payload and its frames count as malformed.
            super().decode(BINARY_PACKET_HEADER.sub(str(EVENT), encoded_packet))
        except (RecursionError, TypeError, ValueError):
            self.packet_type, self.data = EVENT, None
        if self.packet_type == EVENT and not has_valid_name(self.data):
            self.data = [MALFORMED_EVENT_NAME]
        return 0


def has_valid_name(event: object) -> bool:
    match event:
        case [str(name), *_]:
            return name not in RESERVED_EVENT_NAMES
    return False
