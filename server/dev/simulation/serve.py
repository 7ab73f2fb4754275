"""Recreates the simulation's database and serves it on the loopback port in the first argument."""

import os
import sys

import psycopg
from django.conf import settings
from psycopg import sql

from dev.serve import prepare_database


def drop_database() -> None:
    name = sql.Identifier(str(settings.DATABASES["default"]["NAME"]))
    with psycopg.connect(settings.DATABASE_URL, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(name))


def start_server(port: int) -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.simulation.settings"
    drop_database()
    prepare_database()
    options = [f"--bind=127.0.0.1:{port}", "--workers=2", "--log-level=warning"]
    os.execv(sys.executable, [sys.executable, "-m", "gunicorn", "config.wsgi", *options])


if __name__ == "__main__":
    start_server(int(sys.argv[1]))
