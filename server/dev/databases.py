import psycopg
from psycopg import sql
from sqlalchemy import make_url


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(replace_database_name(database_url, "postgres"), autocommit=True, connect_timeout=5)


def ensure_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
