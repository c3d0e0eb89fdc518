# Mosquitto for two organisations, configured as described in docs/sensors.md.
mosquitto_directory="$SCRATCH/mosquitto"
mkdir -p "$mosquitto_directory"
printf 'user %s\nper_listener_settings true\n' "$(id -un)" >"$mosquitto_directory/mosquitto.conf"
printf 'user reader\ntopic read #\nuser sensors\ntopic write #\n' >"$mosquitto_directory/acl"

add_mosquitto_listener() { # organisation, port, protocol
  cat >>"$mosquitto_directory/mosquitto.conf" <<EOF
listener $2 127.0.0.1
protocol $3
socket_domain ipv4
mount_point $1/
password_file $mosquitto_directory/$1.passwords
acl_file $mosquitto_directory/acl
EOF
}

for organisation in north south; do
  mosquitto_passwd -c -b "$mosquitto_directory/$organisation.passwords" reader "$organisation-reader"
  mosquitto_passwd -b "$mosquitto_directory/$organisation.passwords" sensors "$organisation-sensors"
done
add_mosquitto_listener north 18831 mqtt
add_mosquitto_listener north 18832 websockets
add_mosquitto_listener south 18833 mqtt
add_mosquitto_listener south 18834 websockets

mosquitto -c "$mosquitto_directory/mosquitto.conf" >"$mosquitto_directory/log" 2>&1 &
for _ in $(seq 100); do
  grep -qs ' running$' "$mosquitto_directory/log" && break
  sleep 0.1
done

export MQTT_URL=ws://127.0.0.1:18832
export MOSQUITTO_NORTH_SENSORS=mqtt://sensors:north-sensors@127.0.0.1:18831
export MOSQUITTO_NORTH_READER=ws://reader:north-reader@127.0.0.1:18832
export MOSQUITTO_SOUTH_SENSORS=mqtt://sensors:south-sensors@127.0.0.1:18833
export MOSQUITTO_SOUTH_READER=ws://reader:south-reader@127.0.0.1:18834
