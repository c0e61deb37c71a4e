# Sourced by `backup` and `restore`. Sets media_location to the media store, as rclone names it.
: "${DATABASE_URL:?is required}"

if [[ -n ${MEDIA_S3_ENDPOINT_URL:-} ]]; then
  export RCLONE_S3_PROVIDER=Other RCLONE_S3_NO_CHECK_BUCKET=true AWS_EC2_METADATA_DISABLED=true
  export RCLONE_S3_ENDPOINT=$MEDIA_S3_ENDPOINT_URL RCLONE_S3_REGION=${MEDIA_S3_REGION:-us-east-1}
  export RCLONE_S3_ACCESS_KEY_ID=${MEDIA_S3_ACCESS_KEY:?is required}
  export RCLONE_S3_SECRET_ACCESS_KEY=${MEDIA_S3_SECRET_KEY:?is required}
  if [[ -n ${AWS_CA_BUNDLE:-} ]]; then
    # rclone 1.60 fails if boto3's variable for a private certificate authority is set, and has its own.
    export RCLONE_CA_CERT=$AWS_CA_BUNDLE
    unset AWS_CA_BUNDLE
  fi
  media_location=:s3:${MEDIA_S3_BUCKET:?is required}
else
  media_location=$(realpath --canonicalize-missing "${MEDIA_DIRECTORY:?is required}")
fi
export RCLONE_CONFIG=/dev/null
