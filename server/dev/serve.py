"""Creates, migrates and fills the database that DATABASE_URL names, and starts the dev server.

This is a script and not a management command, because a command's system checks wait for the
connection pool, which hides why PostgreSQL is unreachable.
"""

import argparse
import os
import sys

import django
import psycopg
import uvicorn
from django.conf import settings
from django.core.management import call_command
from psycopg import sql


def create_missing_database(database_url: str, name: str) -> None:
    with psycopg.connect(
        database_url, dbname="postgres", connect_timeout=3, autocommit=True
    ) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def prepare_database() -> None:
    try:
        create_missing_database(settings.DATABASE_URL, str(settings.DATABASES["default"]["NAME"]))
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {cause}")
    django.setup()
    call_command("migrate", verbosity=0)
    call_command("load_content", verbosity=0)
    call_command("create_test_editor")


def start_server() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    arguments = parser.parse_args()

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    prepare_database()
    uvicorn.run(
        "config.asgi:application",
        host=arguments.host,
        port=int(os.environ.get("API_PORT", "8000")),
        reload=arguments.reload,
        lifespan="off",
        access_log=False,
    )


if __name__ == "__main__":
    start_server()
