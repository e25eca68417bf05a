# Installs the missing system packages and starts the services that the tests need.
# Sourced by .ci/run, which runs as root on Debian with micromamba on PATH.

TOOLS_DIRECTORY="${CI_TOOLS_DIRECTORY:-/opt}"
S3_PORT="${S3_PORT:-8333}"

has_command() {
  command -v "$1" >/dev/null
}

install_debian_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -qq -y --no-install-recommends "$@" >/dev/null
}

# Usage: install_conda_package DIRECTORY_NAME EXECUTABLE PACKAGE_SPEC
install_conda_package() {
  local prefix="$TOOLS_DIRECTORY/$1"
  [ -x "$prefix/bin/$2" ] || micromamba create --quiet --yes --prefix "$prefix" -c conda-forge "$3"
  export PATH="$prefix/bin:$PATH"
}

# Usage: wait_until DESCRIPTION COMMAND...
wait_until() {
  local description=$1 deadline=$((SECONDS + 120))
  shift
  until "$@"; do
    if ((SECONDS > deadline)); then
      echo "Timed out waiting until $description" >&2
      return 1
    fi
    sleep 1
  done
}

install_node() {
  has_command node && [ "$(node -p 'parseInt(process.versions.node)')" -ge 24 ] && return
  install_conda_package node24 node "nodejs=24"
}

install_chromium() {
  has_command chromium || install_debian_packages chromium fonts-roboto-unhinted fonts-noto-cjk
}

is_postgres_ready() {
  has_command pg_isready && pg_isready --quiet --host localhost
}

start_postgres() {
  is_postgres_ready && return
  has_command pg_ctlcluster || install_debian_packages postgresql
  is_postgres_ready || pg_ctlcluster --skip-systemctl-redirect "$(ls /etc/postgresql | tail -1)" main start
  wait_until "PostgreSQL accepts connections" is_postgres_ready
  # The default DATABASE_URL signs in as postgres:postgres.
  (cd / && runuser -u postgres -- psql --quiet -c "alter role postgres password 'postgres'")
}

# Usage: put_s3_resource PATH [CURL_ARGUMENT...]
put_s3_resource() {
  curl --silent --fail --output /dev/null --max-time 20 --request PUT \
    --aws-sigv4 aws:amz:us-east-1:s3 --user crestkin:crestkin-secret \
    --header "x-amz-content-sha256: UNSIGNED-PAYLOAD" "http://127.0.0.1:$S3_PORT/$1" "${@:2}"
}

start_s3() {
  has_command weed || install_conda_package seaweedfs weed seaweedfs
  s3_directory=$(mktemp -d)
  AWS_ACCESS_KEY_ID=crestkin AWS_SECRET_ACCESS_KEY=crestkin-secret \
    weed server -dir="$s3_directory" -ip=127.0.0.1 -s3 -s3.port="$S3_PORT" -s3.port.iceberg=0 \
    -master.port=$((S3_PORT + 1)) -volume.port=$((S3_PORT + 2)) -filer.port=$((S3_PORT + 3)) \
    -master.volumeSizeLimitMB=64 -volume.max=32 -volume.minFreeSpace=100MiB \
    >"$s3_directory/server.log" 2>&1 &
  s3_pid=$!
  wait_until "SeaweedFS creates the bucket" put_s3_resource crestkin-test
  wait_until "SeaweedFS stores an object" put_s3_resource crestkin-test/ready --data ready
  export TEST_S3_URL="http://crestkin:crestkin-secret@127.0.0.1:$S3_PORT/crestkin-test"
}

stop_s3() {
  [ -n "${s3_pid:-}" ] || return 0
  # The data is discarded, so the slow graceful shutdown is skipped.
  kill -KILL "$s3_pid" 2>/dev/null && wait "$s3_pid" 2>/dev/null || true
  rm -rf "$s3_directory"
}
