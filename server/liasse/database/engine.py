from ssl import SSLContext

from sqlalchemy import URL, Engine, create_engine, make_url

from liasse.network import is_loopback

# The API admits this many requests to the database at once; see liasse.web.dependencies.
POOL_SIZE = 16


def parse_database_url(database_url: str | URL) -> URL:
    return make_url(database_url).set(drivername="mysql+pymysql")


def create_database_engine(
    database_url: str | URL,
    ssl_context: SSLContext | None = None,
    query_timeout_seconds: int | None = None,
) -> Engine:
    """With `ssl_context`, a server that offers no TLS is refused."""
    url = parse_database_url(database_url)
    return create_engine(
        url,
        # A read that follows a row lock must see what the lock's previous holder committed.
        isolation_level="READ COMMITTED",
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": 5,
            "read_timeout": query_timeout_seconds,
            "write_timeout": query_timeout_seconds,
            "ssl": ssl_context,
            "ssl_disabled": ssl_context is None and is_loopback(url.host),
        },
        pool_size=POOL_SIZE,
        max_overflow=2 * POOL_SIZE,
        pool_pre_ping=True,
        # Keeps e-mail addresses out of exception messages, and so out of the logs.
        hide_parameters=True,
    )
