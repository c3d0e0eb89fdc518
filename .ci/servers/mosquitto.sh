# Mosquitto for two organisations, set up as docs/sensors.md tells an operator to.
mosquitto_dir="$SCRATCH/mosquitto"
mkdir -p "$mosquitto_dir"
printf 'user %s\nper_listener_settings true\n' "$(id -un)" >"$mosquitto_dir/mosquitto.conf"
printf 'user reader\ntopic read #\nuser sensors\ntopic write #\n' >"$mosquitto_dir/acl"

mosquitto_listener() { # organisation, port, protocol
  cat >>"$mosquitto_dir/mosquitto.conf" <<EOF
listener $2 127.0.0.1
protocol $3
socket_domain ipv4
mount_point $1/
password_file $mosquitto_dir/$1.passwords
acl_file $mosquitto_dir/acl
EOF
}

for organisation in north south; do
  mosquitto_passwd -c -b "$mosquitto_dir/$organisation.passwords" reader "$organisation-reader"
  mosquitto_passwd -b "$mosquitto_dir/$organisation.passwords" sensors "$organisation-sensors"
done
mosquitto_listener north 18831 mqtt
mosquitto_listener north 18832 websockets
mosquitto_listener south 18833 mqtt
mosquitto_listener south 18834 websockets

mosquitto -c "$mosquitto_dir/mosquitto.conf" >"$mosquitto_dir/log" 2>&1 &
for _ in $(seq 100); do
  grep -qs ' running$' "$mosquitto_dir/log" && break
  sleep 0.1
done

export MOSQUITTO_NORTH_SENSORS=mqtt://sensors:north-sensors@127.0.0.1:18831
export MOSQUITTO_NORTH_READER=ws://reader:north-reader@127.0.0.1:18832
export MOSQUITTO_SOUTH_SENSORS=mqtt://sensors:south-sensors@127.0.0.1:18833
export MOSQUITTO_SOUTH_READER=ws://reader:south-reader@127.0.0.1:18834
