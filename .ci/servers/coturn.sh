# coturn with time-limited credentials, as docs/calls.md describes. It relays only between loopback addresses.
coturn_directory="$SCRATCH/coturn"
mkdir -p "$coturn_directory"
export TURN_RELAY_ONLY=true
export TURN_URLS=turn:127.0.0.1:34780
export TURN_SECRET="$(od -An -N16 -tx1 /dev/urandom | tr -d ' \n')"

turnserver -n --listening-ip 127.0.0.1 --listening-port 34780 --relay-ip 127.0.0.1 \
  --allow-loopback-peers --denied-peer-ip 0.0.0.0-255.255.255.255 --allowed-peer-ip 127.0.0.1 \
  --use-auth-secret --static-auth-secret "$TURN_SECRET" --realm nearhand.test \
  --no-cli --no-tls --no-dtls --userdb "$coturn_directory/turndb" --pidfile "$coturn_directory/pid" \
  --log-file stdout >"$coturn_directory/log" 2>&1 &
for _ in $(seq 100); do
  (exec 3<>/dev/tcp/127.0.0.1/34780) 2>/dev/null && break
  sleep 0.1
done
