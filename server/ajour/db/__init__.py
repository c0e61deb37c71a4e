"""Importing this package registers every table on `Base.metadata`."""

import ajour.db.activity
import ajour.db.articles
import ajour.db.attachments
import ajour.db.bank_statements
import ajour.db.bot_jobs
import ajour.db.companies
import ajour.db.demands
import ajour.db.document_requests
import ajour.db.employees
import ajour.db.integrations
import ajour.db.media
import ajour.db.messages
import ajour.db.notifications
import ajour.db.orders
import ajour.db.reports
import ajour.db.team_notes
import ajour.db.users
