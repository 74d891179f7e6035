"""Create the database that DATABASE_URL names, unless it exists."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(database_url: str) -> None:
    name = str(conninfo_to_dict(database_url)["dbname"])
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if connection.execute(query, [name]).fetchone() is None:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


if __name__ == "__main__":
    try:
        create_database(os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        sys.exit(str(error))
