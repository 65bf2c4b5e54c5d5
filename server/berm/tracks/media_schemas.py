from berm.schemas import ResponseModel


class PhotoUpload(ResponseModel):
    photo_key: str


class VideoUpload(ResponseModel):
    video_key: str
