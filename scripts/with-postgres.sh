#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL server, unless it is set already.
set -euo pipefail
[ -z "${TEST_DATABASE_URL:-}" ] || exec "$@"

# Debian keeps these programs off the PATH.
for folder in /usr/lib/postgresql/*/bin; do PATH="$PATH:$folder"; done
data=$(mktemp -d)
port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
owner=()
if [ "$(id -u)" = 0 ]; then
  chown postgres "$data"
  owner=(runuser -u postgres --)
fi
pg() { (cd "$data" && ${owner[@]+"${owner[@]}"} "$(command -v "$1")" -D "$data/db" "${@:2}" >/dev/null); }

pg initdb -A trust -U postgres -E UTF8 --no-sync
pg pg_ctl -l "$data/log" -o "-p $port -h 127.0.0.1 -k $data -c max_connections=300" start
trap 'pg pg_ctl -m immediate stop; rm -rf "$data"' EXIT
TEST_DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres" "$@"
