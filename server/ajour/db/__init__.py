"""Importing this package registers every table on `Base.metadata`."""

import ajour.db.attachments
import ajour.db.companies
import ajour.db.media
import ajour.db.messages
import ajour.db.orders
import ajour.db.users
