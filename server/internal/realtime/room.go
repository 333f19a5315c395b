package realtime

import (
	"github.com/google/uuid"

	"daymark/server/internal/access"
)

// Room is a set of sockets. A socket's credential decides its rooms.
type Room string

// AdminRoom holds the organisation's administrators.
func AdminRoom(orgID uuid.UUID) Room { return Room("org:" + orgID.String()) }

// StationRoom holds the organisation's stations.
func StationRoom(orgID uuid.UUID) Room { return Room("stations:" + orgID.String()) }

// MemberRoom holds every socket of the organisation, including accounts that await approval.
func MemberRoom(orgID uuid.UUID) Room { return Room("members:" + orgID.String()) }

// UserRoom holds the phones of one user.
func UserRoom(userID uuid.UUID) Room { return Room("user:" + userID.String()) }

// EmployeeRoom holds the phones of the account that is linked to one employee.
func EmployeeRoom(employeeID uuid.UUID) Room { return Room("employee:" + employeeID.String()) }

// DeviceRoom holds one station.
func DeviceRoom(deviceID uuid.UUID) Room { return Room("device:" + deviceID.String()) }

func sessionRoom(sessionID uuid.UUID) Room { return Room("session:" + sessionID.String()) }

// listRooms returns the caller's rooms, or nil when the caller may not open a socket.
func listRooms(caller access.Caller) []Room {
	switch caller.Kind {
	case access.Admin:
		return []Room{MemberRoom(caller.OrgID), AdminRoom(caller.OrgID), UserRoom(caller.UserID), sessionRoom(caller.SessionID)}
	case access.Employee:
		rooms := []Room{MemberRoom(caller.OrgID), UserRoom(caller.UserID), sessionRoom(caller.SessionID)}
		if caller.EmployeeID != nil {
			rooms = append(rooms, EmployeeRoom(*caller.EmployeeID))
		}
		return rooms
	case access.Station:
		return []Room{MemberRoom(caller.OrgID), StationRoom(caller.OrgID), DeviceRoom(caller.DeviceID)}
	default:
		return nil
	}
}
